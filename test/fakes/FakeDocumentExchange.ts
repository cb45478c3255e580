import type {
  DocumentExchange,
  PickedDocument,
  SharedDocument,
} from '../../src/device/DocumentExchange';

export class FakeDocumentExchange implements DocumentExchange {
  sharedDocuments: SharedDocument[] = [];
  /** What the picker returns. Null is a cancel. */
  pickedDocument: PickedDocument | null = null;

  setPickedBytes(fileName: string, bytes: Uint8Array) {
    this.pickedDocument = { fileName, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async shareDocument(document: SharedDocument) {
    this.sharedDocuments.push(document);
  }

  async pickDocument() {
    return this.pickedDocument;
  }
}
