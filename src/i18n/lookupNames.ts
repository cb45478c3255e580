import type { TFunction } from 'i18next';
import type { Lookup } from '../domain/lookups';

/** A built-in entry follows the language until the user renames it. */
export function getLookupName(lookup: Pick<Lookup, 'name' | 'builtInKey'>, t: TFunction): string {
  return lookup.builtInKey ? t(`builtIn.${lookup.builtInKey}`) : lookup.name;
}

/** Returns a function from the ID of a type or category to its displayed name. */
export function createLookupNameResolver(
  lookups: readonly Lookup[],
  t: TFunction,
): (id: string) => string {
  const namesById = new Map(lookups.map((lookup) => [lookup.id, getLookupName(lookup, t)]));
  return (id) => namesById.get(id) ?? '';
}
