import type { Clock } from '../../src/device/Dependencies';

export const TEST_TODAY = '2027-03-15';

export class FakeClock implements Clock {
  private now = new Date(`${TEST_TODAY}T09:00`);

  getNow() {
    return this.now;
  }

  /** `dateTime` without an offset is local time. */
  setNow(dateTime: string) {
    this.now = new Date(dateTime);
  }
}
