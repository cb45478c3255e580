import type { BackupStore } from '../../src/device/BackupStore';

export class FakeBackupStore implements BackupStore {
  async deleteExportsBefore() {}
}
