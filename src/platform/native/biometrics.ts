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

/** FLAG_SECURE blanks the Recents snapshot, and also blocks screenshots. */
async function setSecureFlag(isSecure: boolean): Promise<void> {
  // The library ignores a repeated request until it is cleared, but a recreated activity needs one.
  await Promise.all([allowScreenCaptureAsync(), isSecure && preventScreenCaptureAsync()]);
}

function setAppSwitcherBlur(isBlurred: boolean): Promise<void> {
  return isBlurred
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
    const update = Platform.OS === 'android' ? setSecureFlag(isHidden) : setAppSwitcherBlur(isHidden);
    update.catch(error => {
      console.warn(`setSnapshotHidden failed for isHidden=${isHidden}`, error);
    });
  },
};
