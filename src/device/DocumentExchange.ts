export interface SharedDocument {
  fileName: string;
  mimeType: 'text/csv' | 'application/pdf';
  bytes: Uint8Array;
}

export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the temporary copy, if there is one, of a document that will not be read. */
  discard?(): void;
}

/** Moves documents that fit in memory between this app and others. */
export interface DocumentExchange {
  /** Opens the share sheet. It resolves the same way when the user cancels. */
  shareDocument(document: SharedDocument): Promise<void>;
  /** Opens the file picker. Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
