import { useEffect, useImperativeHandle } from 'react';
import type { Camera, CameraPermission, ViewfinderProps } from '../../src/device/Camera';

function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/capture.jpg' }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  Viewfinder = FakeViewfinder;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }
}
