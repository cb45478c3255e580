import type { ViewCapture } from '../../src/device/ViewCapture';

export class FakeViewCapture implements ViewCapture {
  async captureView() {
    return new Uint8Array();
  }
}
