import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders a mounted view to JPEG bytes. */
  captureView(view: View): Promise<Uint8Array>;
}
