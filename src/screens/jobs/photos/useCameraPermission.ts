import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '../../../device/Camera';
import { useDependencies } from '../../../providers/RuntimeProvider';

interface CameraPermissionState {
  /** Null while the system's prompt is open. */
  permission: CameraPermission | null;
  requestAgain: () => Promise<void>;
}

/** Requests the permission on mount, and notices one that is granted in system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera } = useDependencies();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    // Android caches `blocked` until the next request, so every mount requests.
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await camera.getPermission()) === 'granted') {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return { permission, requestAgain: () => camera.requestPermission().then(setPermission) };
}
