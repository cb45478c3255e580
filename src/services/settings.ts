import type { BusinessDetails } from '../domain/business';
import type { Settings } from '../storage/schema';
import { updateSettingsRow } from '../storage/settings';
import { commitChange, type ServiceContext } from './context';

type Preferences = Pick<Settings, 'language' | 'theme' | 'currencyCode' | 'currencySymbol'>;

/** Preferences are not business data, so they do not count toward the export reminder. */
export function updatePreferences(
  context: ServiceContext,
  changes: Partial<Preferences>,
): Promise<void> {
  return context.database.runTransaction((db) => updateSettingsRow(db, changes));
}

export function updateBusinessDetails(
  context: ServiceContext,
  details: BusinessDetails,
): Promise<void> {
  return commitChange(context, (db) => updateSettingsRow(db, details));
}
