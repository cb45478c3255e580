/** Each code has a message for users under `errors` in the catalogs. */
export type AppErrorCode =
  | 'chemicalInUse'
  | 'clientHasJobs'
  | 'completionBeforeSchedule'
  | 'duplicateName'
  | 'finishBeforeStart'
  | 'invalidStatusTransition'
  | 'linkUnavailable'
  | 'paymentExceedsBalance'
  | 'photoFailed'
  | 'priceBelowPaid'
  | 'quantityOutOfRange'
  | 'recordMissing'
  | 'storageFull'
  | 'typeInUse'
  | 'unitLocked';

/** An expected failure that the user can act on. `message` is for developers. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns `record`, or throws `recordMissing`. `description` names it, as in `client 42`. */
export function requireRecord<T>(record: T | null | undefined, description: string): T {
  if (record === null || record === undefined) {
    throw new AppError('recordMissing', `${description} does not exist`);
  }
  return record;
}
