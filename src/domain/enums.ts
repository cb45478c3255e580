export const JOB_STATUSES = ['pending', 'in_progress', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];
export const OPEN_JOB_STATUSES: readonly JobStatus[] = ['pending', 'in_progress'];

export const REPEAT_UNITS = ['week', 'month'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

export const PHOTO_KINDS = ['before', 'after'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'check', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const ADJUSTMENT_REASONS = ['restock', 'manual', 'usage', 'usage_reversal'] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

export const APPLICATION_METHODS = [
  'spray',
  'spot',
  'crackAndCrevice',
  'bait',
  'dust',
  'granules',
  'fog',
  'foam',
  'injection',
  'trench',
  'fumigation',
  'other',
] as const;
export type ApplicationMethod = (typeof APPLICATION_METHODS)[number];

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
