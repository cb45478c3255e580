import { Directory, File, Paths } from 'expo-file-system';
import type { BackupStore } from '../BackupStore';

export const expoBackupStore: BackupStore = {
  async deleteExportsBefore(cutoff) {
    const exportDirectory = new Directory(Paths.cache, 'backups');
    for (const entry of exportDirectory.exists ? exportDirectory.list() : []) {
      if (entry instanceof File && (entry.lastModified ?? 0) < cutoff.getTime()) entry.delete();
    }
  },
};
