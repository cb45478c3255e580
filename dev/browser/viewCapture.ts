import { domToBlob } from 'modern-screenshot';
import type { ViewCapture } from '../../src/device/ViewCapture';

/** The browser build of react-native-view-shot ignores `object-fit`, which stretches photos. */
export const browserViewCapture: ViewCapture = {
  async captureView(view) {
    if (!(view instanceof HTMLElement)) throw new Error('view is not a DOM element');
    const blob = await domToBlob(view, {
      type: 'image/jpeg',
      quality: 0.8,
      scale: window.devicePixelRatio,
      backgroundColor: 'white',
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
