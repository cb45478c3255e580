import { useEffect, useImperativeHandle, useMemo, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, CameraPermission, ViewfinderProps } from '../../src/device/Camera';
import { expoCamera } from '../../src/device/expo/camera';
import { drawScene } from './drawScene';

function SimulatedViewfinder({ ref, isTorchOn, onReady }: ViewfinderProps): ReactElement {
  const [sceneIndex, setSceneIndex] = useState(0);
  const sceneUri = useMemo(() => drawScene(sceneIndex, isTorchOn), [sceneIndex, isTorchOn]);

  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setSceneIndex(sceneIndex + 1);
      return sceneUri;
    },
  }));

  return <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />;
}

async function detectWebcam(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some((device) => device.kind === 'videoinput');
}

/** Uses the webcam if there is one. `mode` can be `denied`, `blocked` or `simulated`. */
export function createBrowserCamera(mode: string | null): Camera {
  let usesWebcam = false;

  async function resolvePermission(
    getWebcamPermission: () => Promise<CameraPermission>,
  ): Promise<CameraPermission> {
    if (mode === 'denied' || mode === 'blocked') return mode;
    usesWebcam = mode !== 'simulated' && (await detectWebcam());
    return usesWebcam ? getWebcamPermission() : 'granted';
  }

  return {
    getPermission: () => resolvePermission(expoCamera.getPermission),
    requestPermission: () => resolvePermission(expoCamera.requestPermission),
    Viewfinder: (props) =>
      usesWebcam ? <expoCamera.Viewfinder {...props} /> : <SimulatedViewfinder {...props} />,
  };
}
