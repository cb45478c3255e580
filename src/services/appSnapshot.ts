import type { Lookup } from '../domain/lookups';
import type { FormatOptions } from '../i18n/formatter';
import { countLowChemicals } from '../storage/chemicals';
import { listLookups } from '../storage/lookups';
import type { Settings } from '../storage/schema';
import { getSettings } from '../storage/settings';
import type { ServiceContext } from './context';
import { getFormatOptions } from './formatting';

/** The small values that every screen reads synchronously. */
export interface AppSnapshot {
  settings: Settings;
  formatOptions: FormatOptions;
  lookups: Lookup[];
  lowStockCount: number;
}

export function loadAppSnapshot(context: ServiceContext): Promise<AppSnapshot> {
  return context.database.runQuery(async (db) => {
    const settings = await getSettings(db);
    return {
      settings,
      formatOptions: getFormatOptions(context, settings),
      lookups: await listLookups(db),
      lowStockCount: await countLowChemicals(db),
    };
  });
}
