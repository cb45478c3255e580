import { randomUUID } from 'expo-crypto';
import type { Dependencies } from '../Dependencies';
import { expoBackupStore } from './backupStore';
import { expoCamera } from './camera';
import { getExpoDeviceLocale } from './deviceLocale';
import { expoDocumentExchange } from './documentExchange';
import { expoHaptics } from './haptics';
import { expoLinkOpener } from './linkOpener';
import { expoNotifier } from './notifier';
import { expoPhotoStore } from './photoStore';
import { openExpoConnection } from './sqlConnection';
import { expoViewCapture } from './viewCapture';
import { expoWakeLock } from './wakeLock';

export const expoDependencies: Dependencies = {
  openConnection: openExpoConnection,
  createId: randomUUID,
  getDeviceLocale: getExpoDeviceLocale,
  clock: { getNow: () => new Date() },
  backupStore: expoBackupStore,
  camera: expoCamera,
  documentExchange: expoDocumentExchange,
  haptics: expoHaptics,
  linkOpener: expoLinkOpener,
  notifier: expoNotifier,
  photoStore: expoPhotoStore,
  viewCapture: expoViewCapture,
  wakeLock: expoWakeLock,
};
