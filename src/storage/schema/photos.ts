import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PHOTO_KINDS } from '../../domain/enums';
import { isOneOf } from './conditions';
import { jobs } from './jobs';

export const jobPhotos = sqliteTable(
  'jobPhotos',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    /** A file name, relative to `settings.photoDirectory`. */
    filePath: text().notNull().unique(),
    takenAt: text().notNull(),
  },
  (table) => [
    check('photoKind', isOneOf(table.kind, PHOTO_KINDS)),
    index('photosByJob').on(table.jobId, table.takenAt),
  ],
);

export type JobPhoto = typeof jobPhotos.$inferSelect;
