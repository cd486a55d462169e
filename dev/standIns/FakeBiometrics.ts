import type { Biometrics, UnlockMethod } from '../../src/platform/device';

export class FakeBiometrics implements Biometrics {
  unlockMethod: UnlockMethod | null = 'faceId';
  /** The result of every prompt. */
  isUserRecognized = true;
  promptCount = 0;
  isSnapshotHidden = false;

  async getUnlockMethod(): Promise<UnlockMethod | null> {
    return this.unlockMethod;
  }

  async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    return this.isUserRecognized;
  }

  setSnapshotHidden(isHidden: boolean): void {
    this.isSnapshotHidden = isHidden;
  }
}
