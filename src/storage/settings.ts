import { requireRecord } from '../domain/errors';
import type { Db } from './database';
import { settings, type Settings } from './schema';

export async function findSettings(db: Db): Promise<Settings | null> {
  return (await db.select().from(settings).get()) ?? null;
}

export async function getSettings(db: Db): Promise<Settings> {
  return requireRecord(await findSettings(db), 'settings row');
}

export async function updateSettingsRow(db: Db, changes: Partial<Settings>): Promise<void> {
  await db.update(settings).set(changes);
}
