import { Camera as CameraModule, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppError } from '../../domain/errors';
import type { Camera, CameraPermission, ViewfinderProps } from '../Camera';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function ExpoViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new AppError('photoFailed', 'takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toCameraPermission(await CameraModule.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await CameraModule.requestCameraPermissionsAsync()),
  Viewfinder: ExpoViewfinder,
};
