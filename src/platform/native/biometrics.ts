import {
  AuthenticationType,
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { Biometrics, UnlockMethod } from '../device';

const MAX_BLUR_INTENSITY = 1;

async function getUnlockMethod(): Promise<UnlockMethod | null> {
  const enrolledLevel = await getEnrolledLevelAsync();
  if (enrolledLevel === SecurityLevel.NONE) {
    return null;
  }
  if (enrolledLevel === SecurityLevel.SECRET) {
    return 'passcode';
  }
  if (Platform.OS === 'android') {
    return 'biometrics';
  }
  const supportedTypes = await supportedAuthenticationTypesAsync();
  return supportedTypes.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

function applySnapshotProtection(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // These set FLAG_SECURE, which blanks the Recents snapshot and also blocks screenshots.
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isHidden
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const biometrics: Biometrics = {
  getUnlockMethod,
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return result.success;
  },
  setSnapshotHidden(isHidden) {
    applySnapshotProtection(isHidden).catch(error => {
      console.warn(`setSnapshotHidden failed for isHidden=${isHidden}`, error);
    });
  },
};
