import type { Haptics } from '../../src/platform/device';

export class FakeHaptics implements Haptics {
  readonly playedEffects: ('success' | 'error' | 'selection')[] = [];

  playSuccess(): void {
    this.playedEffects.push('success');
  }

  playError(): void {
    this.playedEffects.push('error');
  }

  playSelection(): void {
    this.playedEffects.push('selection');
  }
}
