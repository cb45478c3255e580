import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentExchange } from '../DocumentExchange';
import { consumeFile, deleteIfExists, writeFile } from './files';

export const expoDocumentExchange: DocumentExchange = {
  async shareDocument({ fileName, mimeType, bytes }) {
    // A receiving app may read the file late, so it is kept until the next share.
    const outputDirectory = new Directory(Paths.cache, 'shared');
    deleteIfExists(outputDirectory);
    const file = new File(outputDirectory, fileName);
    await writeFile(file, bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async pickDocument() {
    // A MIME filter hides real CSV files, so the caller validates the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      fileName: asset.name,
      sizeBytes: cachedCopy.size,
      readBytes: () => consumeFile(cachedCopy),
      discard: () => deleteIfExists(cachedCopy),
    };
  },
};
