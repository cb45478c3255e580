import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    notes: text(),
    isSample: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    /** The normalized name: the sort key, and what a job search matches. */
    searchName: text().notNull(),
    /** The normalized name, phone, email and address. */
    searchText: text().notNull(),
  },
  (table) => [index('clientsByName').on(table.searchName, table.id, table.searchText)],
);

export type Client = typeof clients.$inferSelect;
