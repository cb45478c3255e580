import dayjs from 'dayjs';
import { addToDate, type LocalDate, type LocalTime } from '../../domain/dates';
import type { BuiltInKey, LookupKind } from '../../domain/lookups';
import type { Db } from '../../storage/database';
import { listLookups, LOOKUP_TABLES } from '../../storage/lookups';
import { insertRow } from '../../storage/rows';
import { getToday, type ServiceContext } from '../context';
import { buildBuiltInRow } from '../lookups';

/** What each step of generating the sample data needs. */
export interface SampleScope {
  context: ServiceContext;
  db: Db;
  /** Converts a sample price to hundredths of the user's currency. */
  toMinor: (price: number) => number;
}

export function getSampleDate({ context }: SampleScope, day: number): LocalDate {
  return addToDate(getToday(context), day, 'day');
}

/** Returns a context with a fixed clock, never later than now, so that services write history. */
export function backdateContext(
  scope: SampleScope,
  day: number,
  time: LocalTime,
  addedMinutes = 0,
): ServiceContext {
  const instant = dayjs(`${getSampleDate(scope, day)}T${time}`).add(addedMinutes, 'minute');
  const now = new Date(Math.min(instant.valueOf(), scope.context.clock.getNow().getTime()));
  return { ...scope.context, clock: { getNow: () => now } };
}

/** The user may have renamed, archived or deleted a built-in entry, or a whole list. */
export async function resolveLookupId(
  { context, db }: SampleScope,
  kind: LookupKind,
  builtInKey: BuiltInKey,
): Promise<string> {
  const lookups = (await listLookups(db)).filter((lookup) => lookup.kind === kind);
  const existing = lookups.find((lookup) => lookup.builtInKey === builtInKey) ?? lookups[0];
  if (existing) return existing.id;
  const row = buildBuiltInRow(context, builtInKey);
  await insertRow(db, LOOKUP_TABLES[kind], row);
  return row.id;
}
