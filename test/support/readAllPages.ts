import type { ServiceContext } from '../../src/services/context';
import type { Db } from '../../src/storage/database';
import type { Page } from '../../src/storage/paging';

export function readAllPages<Item, Cursor>(
  context: ServiceContext,
  readPage: (db: Db, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  return context.database.runQuery(async (db) => {
    let page = await readPage(db, null);
    const items = [...page.items];
    while (page.nextCursor) {
      page = await readPage(db, page.nextCursor);
      items.push(...page.items);
    }
    return items;
  });
}
