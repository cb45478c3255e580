import { Buffer } from 'buffer';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export const expoViewCapture: ViewCapture = {
  async captureView(view) {
    const base64 = await captureRef(view, {
      format: 'jpg',
      quality: 0.8,
      result: 'base64',
      // The default method on iOS fails for a view that is large or outside the screen.
      useRenderInContext: true,
    });
    return Buffer.from(base64, 'base64');
  },
};
