import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../WakeLock';

const TAG = 'long-task';

// A task must still run when the system refuses the lock.
export const expoWakeLock: WakeLock = {
  acquire: () => activateKeepAwakeAsync(TAG).catch(console.warn),
  release: () => deactivateKeepAwake(TAG).catch(console.warn),
};
