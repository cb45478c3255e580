import type { BackupStore } from './BackupStore';
import type { Camera } from './Camera';
import type { DeviceLocale } from './DeviceLocale';
import type { DocumentExchange } from './DocumentExchange';
import type { Haptics } from './Haptics';
import type { LinkOpener } from './LinkOpener';
import type { Notifier } from './Notifier';
import type { PhotoStore } from './PhotoStore';
import type { SqlConnection } from './SqlConnection';
import type { ViewCapture } from './ViewCapture';
import type { WakeLock } from './WakeLock';

export interface Clock {
  getNow(): Date;
}

/** Everything that touches the device. Each entry point builds one and passes it to `App`. */
export interface Dependencies {
  openConnection: () => Promise<SqlConnection>;
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  clock: Clock;
  backupStore: BackupStore;
  camera: Camera;
  documentExchange: DocumentExchange;
  haptics: Haptics;
  linkOpener: LinkOpener;
  notifier: Notifier;
  photoStore: PhotoStore;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
}
