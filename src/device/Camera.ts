import type { ComponentType, Ref } from 'react';

/** `blocked` means that only system settings can grant the permission. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary image. Call it only after `onReady`, and one at a time. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Returns the permission without showing a prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
