import { AppError } from '../domain/errors';
import type { Lookup, LookupKind } from '../domain/lookups';
import { getLookupName } from '../i18n/lookupNames';
import type { Db } from '../storage/database';
import { listLookups, LOOKUP_TABLES } from '../storage/lookups';
import { insertRow, updateRow } from '../storage/rows';
import { commitChange, type ServiceContext } from './context';

/** Folds case, width and spacing. Accents stay: they distinguish Vietnamese words. */
function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

async function findLookupByName(
  context: ServiceContext,
  db: Db,
  kind: LookupKind,
  name: string,
): Promise<Lookup | undefined> {
  const lookups = await listLookups(db);
  return lookups.find(
    (lookup) =>
      lookup.kind === kind &&
      normalizeName(getLookupName(lookup, context.i18n.t)) === normalizeName(name),
  );
}

/** Adds an entry and returns its ID. An archived entry with that name is unarchived instead. */
export function createLookup(
  context: ServiceContext,
  kind: LookupKind,
  name: string,
): Promise<string> {
  return commitChange(context, async (db) => {
    const existing = await findLookupByName(context, db, kind, name);
    if (existing?.archived) {
      await updateRow(db, LOOKUP_TABLES[kind], existing.id, { archived: false });
      return existing.id;
    }
    if (existing) throw new AppError('duplicateName', `${kind} "${name}" already exists`);
    const id = context.createId();
    await insertRow(db, LOOKUP_TABLES[kind], { id, name });
    return id;
  });
}
