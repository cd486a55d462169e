import { createKeychainStorage } from './createKeychainStorage';
import { installationStorage } from './storage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../tests/support/native/fakeAsyncStorage'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: async () => Array.from(mockKeychain.keys()),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  setGenericPassword: async (username, password, options) =>
    mockKeychain.set(options.service, { username, password, options }),
}));

afterEach(async () => {
  mockKeychain.clear();
  await installationStorage.clear();
});

describe('createKeychainStorage', () => {
  it('keeps a value across a restart', async () => {
    await createKeychainStorage().setItem('session', 'token');

    expect(await createKeychainStorage().getItem('session')).toBe('token');
  });

  it('clears the values of a previous installation', async () => {
    await createKeychainStorage().setItem('session', 'token');
    await installationStorage.clear();

    expect(await createKeychainStorage().getItem('session')).toBeNull();
  });

  it('removes only the given key', async () => {
    const storage = createKeychainStorage();
    await storage.setItem('session', 'token');
    await storage.setItem('probe', '1');

    await storage.removeItem('probe');

    expect(Array.from(mockKeychain.keys())).toEqual(['session']);
  });

  it('restricts a value to this device', async () => {
    await createKeychainStorage().setItem('session', 'token');

    expect(mockKeychain.get('session').options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });
});
