import type { Clock, Dependencies } from '../../src/device/Dependencies';
import { expoDependencies } from '../../src/device/expo/dependencies';
import { createBrowserBackupStore } from './backupStore';
import { createBrowserCamera } from './camera';
import { getBrowserLocale } from './deviceLocale';
import { browserDocumentExchange } from './documentExchange';
import { createBrowserPhotoStore } from './photoStore';
import { createConnectionOpener } from './sqlConnection';
import { browserViewCapture } from './viewCapture';

/** Returns a running clock that starts at `startTime`. */
function createOffsetClock(startTime: string): Clock {
  const offsetMs = new Date(startTime).getTime() - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

/** Replaces what a browser lacks. docs/development.md lists the URL parameters. */
export function createBrowserDependencies(): Dependencies {
  const parameters = new URLSearchParams(window.location.search);
  const startTime = parameters.get('now');
  const isStorageFull = parameters.get('storage') === 'full';

  return {
    ...expoDependencies,
    openConnection: createConnectionOpener(parameters.get('database')),
    getDeviceLocale: () =>
      getBrowserLocale(parameters.get('locale') ?? navigator.language, parameters.get('currency')),
    clock: startTime ? createOffsetClock(startTime) : expoDependencies.clock,
    backupStore: createBrowserBackupStore(isStorageFull, parameters.get('backup')),
    camera: createBrowserCamera(parameters.get('camera')),
    documentExchange: browserDocumentExchange,
    photoStore: createBrowserPhotoStore(isStorageFull),
    viewCapture: browserViewCapture,
    linkOpener: {
      ...expoDependencies.linkOpener,
      openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    },
    notifier: {
      async notifyLowStock({ title, body }) {
        if (parameters.get('notifications') !== 'denied') {
          console.info(`Notification: ${title}. ${body}`);
        }
      },
    },
  };
}
