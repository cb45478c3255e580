export interface BackupStore {
  deleteExportsBefore(cutoff: Date): Promise<void>;
}
