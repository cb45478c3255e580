/** Each code has a message for users under `backup.errors` in the catalogs. */
export type BackupErrorCode =
  | 'notZip'
  | 'noData'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'firstPartMissing'
  | 'foreignPart'
  | 'unreadable'
  | 'saveFailed'
  | 'tooManyRecords';

/** A failure that is specific to backup files. `message` is for developers. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The file that the message for users names. */
  readonly fileName: string | undefined;

  constructor(
    code: BackupErrorCode,
    message: string,
    options?: ErrorOptions & { fileName?: string },
  ) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
    this.fileName = options?.fileName;
  }
}

/** Throws `damaged` unless `condition` holds. `problem` describes the violation. */
export function assertIntact(condition: unknown, problem: string): asserts condition {
  if (!condition) throw new BackupError('damaged', problem);
}

/** Runs `read`, and adds `fileName` to a `BackupError` that it throws. */
export async function attributeErrors<T>(fileName: string, read: () => Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    throw new BackupError(error.code, error.message, { cause: error.cause, fileName });
  }
}
