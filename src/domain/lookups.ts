/** The three user-managed lists that jobs and expenses refer to. */
export const LOOKUP_KINDS = ['pestType', 'serviceType', 'expenseCategory'] as const;
export type LookupKind = (typeof LOOKUP_KINDS)[number];

// No built-in category is for chemicals: their cost is counted when they are used.
export const BUILT_IN_KEYS = {
  pestType: [
    'ants',
    'bedBugs',
    'cockroaches',
    'fleas',
    'flies',
    'generalPests',
    'mosquitoes',
    'rodents',
    'spiders',
    'termites',
    'wasps',
  ],
  serviceType: [
    'inspection',
    'initialTreatment',
    'routineService',
    'perimeterTreatment',
    'stationCheck',
    'followUp',
    'callOut',
  ],
  expenseCategory: [
    'fuel',
    'vehicle',
    'equipment',
    'insurance',
    'licenses',
    'marketing',
    'office',
    'otherExpenses',
  ],
} as const satisfies Record<LookupKind, readonly string[]>;

export type BuiltInKey = (typeof BUILT_IN_KEYS)[LookupKind][number];

export interface Lookup {
  id: string;
  kind: LookupKind;
  name: string;
  /** While set, the displayed name follows the language. Renaming clears it. */
  builtInKey: BuiltInKey | null;
  archived: boolean;
}

export type LookupReference = Pick<Lookup, 'kind' | 'id'>;
