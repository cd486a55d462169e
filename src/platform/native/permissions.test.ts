import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { permissions } from './permissions';
import { installationStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../tests/support/native/fakeAsyncStorage'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(async () => {
  jest.clearAllMocks();
  await installationStorage.clear();
});

describe('camera permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])("maps the library's %s to %s", async (systemStatus, expectedStatus) => {
    request.mockResolvedValue(systemStatus);

    expect(await permissions.requestPermission('camera')).toBe(expectedStatus);
  });

  it("requests the platform's own permission", async () => {
    await permissions.requestPermission('camera');

    expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  });

  it('is granted although the status cannot be saved', async () => {
    request.mockResolvedValue('granted');
    jest.spyOn(installationStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

    expect(await permissions.requestPermission('camera')).toBe('granted');
  });

  it('stays denied on a later check', async () => {
    request.mockResolvedValue('blocked');
    await permissions.requestPermission('camera');
    check.mockResolvedValue(Platform.select({ ios: 'blocked', android: 'denied' }));

    expect(await permissions.checkPermission('camera')).toBe('denied');
  });

  it('becomes granted after the user allows it in the system settings', async () => {
    request.mockResolvedValue('blocked');
    await permissions.requestPermission('camera');
    check.mockResolvedValue('granted');

    expect(await permissions.checkPermission('camera')).toBe('granted');
  });

  it('can be requested again after the user chooses "Ask every time" in the system settings', async () => {
    request.mockResolvedValue('blocked');
    await permissions.requestPermission('camera');

    await permissions.openSettings();
    check.mockResolvedValue('denied');

    expect(await permissions.checkPermission('camera')).toBe('undetermined');
  });
});

describe('photos permission', () => {
  it('is granted without a prompt', async () => {
    check.mockResolvedValue('denied');

    expect(await permissions.requestPermission('photos')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });

  it('can be denied only on iOS', async () => {
    check.mockResolvedValue('blocked');

    expect(await permissions.checkPermission('photos')).toBe(
      Platform.select({ ios: 'denied', android: 'granted' }),
    );
  });
});
