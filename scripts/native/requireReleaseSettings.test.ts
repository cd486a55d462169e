import { readFileSync } from 'node:fs';
import { requireReleaseSettings } from './requireReleaseSettings';

const VALID_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'footing-production',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

describe('requireReleaseSettings', () => {
  it('returns only the release settings', () => {
    expect(requireReleaseSettings({ ...VALID_SETTINGS, SHELL: '/bin/sh' })).toEqual(VALID_SETTINGS);
  });

  it('names every missing setting', () => {
    const environment = {
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'footing-production',
      EXPO_PUBLIC_FIREBASE_API_KEY: '',
    };

    expect(() => requireReleaseSettings(environment)).toThrow(
      'EXPO_PUBLIC_FIREBASE_API_KEY is not set; EXPO_PUBLIC_PRIVACY_POLICY_URL is not set',
    );
  });

  it('rejects a privacy policy URL without https', () => {
    const environment = { ...VALID_SETTINGS, EXPO_PUBLIC_PRIVACY_POLICY_URL: 'example.com' };

    expect(() => requireReleaseSettings(environment)).toThrow(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL="example.com" is not an https:// URL',
    );
  });

  it.each(['src/config/releaseSettings.ts', '.env.example'])('covers the same settings as %s', filePath => {
    const settingNames = readFileSync(filePath, 'utf8').match(/EXPO_PUBLIC_\w+/g);

    expect(new Set(settingNames)).toEqual(new Set(Object.keys(requireReleaseSettings(VALID_SETTINGS))));
  });
});
