import { AppError } from '../domain/errors';
import type { BuiltInKey, Lookup, LookupKind, LookupReference } from '../domain/lookups';
import { getLookupName } from '../i18n/lookupNames';
import type { Db } from '../storage/database';
import { isLookupInUse, listLookups, LOOKUP_TABLES } from '../storage/lookups';
import { deleteRow, getRow, insertRow, updateRow } from '../storage/rows';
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

/** A built-in entry stops following the language once its name changes. */
export function renameLookup(
  context: ServiceContext,
  { kind, id }: LookupReference,
  name: string,
): Promise<void> {
  return commitChange(context, async (db) => {
    const lookup = await getRow(db, LOOKUP_TABLES[kind], id);
    if (name === getLookupName(lookup, context.i18n.t)) return;
    const existing = await findLookupByName(context, db, kind, name);
    if (existing && existing.id !== id) {
      throw new AppError('duplicateName', `${kind} "${name}" already exists`);
    }
    await updateRow(db, LOOKUP_TABLES[kind], id, { name, builtInKey: null });
  });
}

export function setLookupArchived(
  context: ServiceContext,
  { kind, id }: LookupReference,
  archived: boolean,
): Promise<void> {
  return commitChange(context, (db) => updateRow(db, LOOKUP_TABLES[kind], id, { archived }));
}

export function deleteLookup(context: ServiceContext, lookup: LookupReference): Promise<void> {
  return commitChange(context, async (db) => {
    if (await isLookupInUse(db, lookup)) {
      throw new AppError('typeInUse', `${lookup.kind} ${lookup.id} is referenced`);
    }
    await deleteRow(db, LOOKUP_TABLES[lookup.kind], lookup.id);
  });
}

/** The stored name is English, for readers of a backup. Screens translate `builtInKey`. */
export function buildBuiltInRow(
  context: ServiceContext,
  builtInKey: BuiltInKey,
): Omit<Lookup, 'kind'> {
  return {
    id: context.createId(),
    name: context.i18n.t(`builtIn.${builtInKey}`, { lng: 'en' }),
    builtInKey,
    archived: false,
  };
}
