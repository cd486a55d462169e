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
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

describe('getUnlockMethod', () => {
  it.each([
    ['NONE', null],
    ['SECRET', 'passcode'],
  ])('maps the enrolled level %s to %s', async (levelName, expectedMethod) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await biometrics.getUnlockMethod()).toBe(expectedMethod);
  });

  it.each([
    ['FACIAL_RECOGNITION', 'faceId'],
    ['FINGERPRINT', 'touchId'],
  ])('names %s as %s only on iOS', async (typeName, iosMethod) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType[typeName]]);

    expect(await biometrics.getUnlockMethod()).toBe(
      Platform.select({ ios: iosMethod, android: 'biometrics' }),
    );
  });
});

describe('authenticateUser', () => {
  it('accepts the passcode as a fallback', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await biometrics.authenticateUser('Unlock')).toBe(true);
    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
  });

  it('resolves false when the user cancels', async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics.authenticateUser('Unlock')).toBe(false);
  });
});

describe('setSnapshotHidden', () => {
  it("turns the platform's protection on", () => {
    biometrics.setSnapshotHidden(true);

    expect(
      Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
    ).toHaveBeenCalled();
  });

  it("turns the platform's protection off", () => {
    biometrics.setSnapshotHidden(false);

    expect(
      Platform.select({ ios: disableAppSwitcherProtectionAsync, android: allowScreenCaptureAsync }),
    ).toHaveBeenCalled();
  });
});
