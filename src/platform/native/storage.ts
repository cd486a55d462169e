import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoChunks } from '@footing/domain/arrays';
import type { KeyValueStorage } from '../device';

/** AsyncStorage binds all keys of a call in one statement. Before Android 12, SQLite binds at most this many. */
const MAX_KEYS_PER_CALL = 999;

const database = createAsyncStorage('footing');

export const appStorage: KeyValueStorage = {
  async getMany(keys) {
    const reads = splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(keyChunk => database.getMany(keyChunk));
    return Object.assign({}, ...(await Promise.all(reads)));
  },
  // A write is never split, because it must be atomic.
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    await Promise.all(
      splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(keyChunk => database.removeMany(keyChunk)),
    );
  },
  getAllKeys: () => database.getAllKeys(),
};

/** The adapters' own state, which belongs to no user and outlives a sign-out. */
export const installationStorage = createAsyncStorage('installation');
