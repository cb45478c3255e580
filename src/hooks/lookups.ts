import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lookup, LookupKind, LookupReference } from '../domain/lookups';
import { getLookupName } from '../i18n/lookupNames';
import { useAppState, useFormatter } from '../providers/RuntimeProvider';
import { isLookupInUse } from '../storage/lookups';
import { useFormQuery, type Query } from './useDatabaseQuery';

/** Returns a function from the ID of a type or category to its displayed name. */
export function useLookupName(): (id: string) => string {
  return useAppState((state) => state.getLookupName);
}

/** Returns the entries of one list, archived ones included, sorted by their displayed `name`. */
export function useLookups(kind: LookupKind): Lookup[] {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const lookups = useAppState((state) => state.lookups);
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    return lookups
      .filter((lookup) => lookup.kind === kind)
      .map((lookup) => ({ ...lookup, name: getLookupName(lookup, t) }))
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [lookups, kind, locale, t]);
}

export function useIsLookupInUse(lookup: LookupReference): Query<boolean> {
  return useFormQuery(['lookupInUse', lookup.id], (db) => isLookupInUse(db, lookup));
}
