import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/platform/device';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    async getMany(keys) {
      const values = await getMany<string>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: keys => delMany(keys, store),
    getAllKeys: () => getKeys<string>(store),
  };
}
