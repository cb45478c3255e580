import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentExchange } from '../../src/device/DocumentExchange';
import { downloadBlob } from './download';

export const browserDocumentExchange: DocumentExchange = {
  async shareDocument({ fileName, mimeType, bytes }) {
    downloadBlob(fileName, new Blob([new Uint8Array(bytes)], { type: mimeType }));
  },

  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
