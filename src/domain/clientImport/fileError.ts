export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 50_000;

/** Each code has a message for users under `clientCsv.fileErrors` in the catalogs. */
export type ClientFileErrorCode =
  'empty' | 'malformedQuote' | 'notCsv' | 'tooLarge' | 'tooManyRows';

/** The reason that a whole file is refused. `message` is for developers. */
export class ClientFileError extends Error {
  readonly code: ClientFileErrorCode;
  readonly rowNumber: number | undefined;

  constructor(code: ClientFileErrorCode, message: string, rowNumber?: number) {
    super(message);
    this.name = 'ClientFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
