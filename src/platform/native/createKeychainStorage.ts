import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { installationStorage } from './storage';

const KEYCHAIN_INITIALIZED_KEY = 'isKeychainInitialized';

/** iOS keeps keychain entries after an uninstall, which would sign a new installation in. */
async function clearPreviousInstallation(): Promise<void> {
  if (await installationStorage.getItem(KEYCHAIN_INITIALIZED_KEY)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
  await installationStorage.setItem(KEYCHAIN_INITIALIZED_KEY, 'true');
}

/** Stores each key as its own keychain service, which never leaves this device. */
export function createKeychainStorage(): ReactNativeAsyncStorage {
  const initialization = clearPreviousInstallation();
  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      await initialization;
      await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async removeItem(key) {
      await initialization;
      await resetGenericPassword({ service: key });
    },
  };
}
