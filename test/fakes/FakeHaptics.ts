import type { Haptics } from '../../src/device/Haptics';

export class FakeHaptics implements Haptics {
  playedEffects: string[] = [];

  playSelection() {
    this.playedEffects.push('selection');
  }

  playSuccess() {
    this.playedEffects.push('success');
  }
}
