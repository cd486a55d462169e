import type { KeyValueStorage } from '../platform/device';
import type { AppStore } from '../store/createAppStore';
import { preferencesUpdated, type Preferences } from '../store/preferencesSlice';
import { PREFERENCES_KEY } from './storage/storageKeys';
import { readValue, writeValues } from './storage/storedValues';

export async function restorePreferences(storage: KeyValueStorage, store: AppStore): Promise<void> {
  store.dispatch(preferencesUpdated((await readValue<Preferences>(storage, PREFERENCES_KEY)) ?? {}));
}

/** Resolves false, and changes nothing, when the storage refuses. */
export async function updatePreferences(
  storage: KeyValueStorage,
  store: AppStore,
  fields: Partial<Preferences>,
): Promise<boolean> {
  const isSaved = await writeValues(storage, {
    [PREFERENCES_KEY]: { ...store.getState().preferences, ...fields },
  });
  if (isSaved) {
    store.dispatch(preferencesUpdated(fields));
  }
  return isSaved;
}
