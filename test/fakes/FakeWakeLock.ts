import type { WakeLock } from '../../src/device/WakeLock';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  async acquire() {
    this.isHeld = true;
  }

  async release() {
    this.isHeld = false;
  }
}
