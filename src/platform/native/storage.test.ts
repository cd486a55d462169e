import { appStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { MemoryStorage } = require('../../../dev/standIns/MemoryStorage');
  const limitKeyCount = runQuery => keys =>
    keys.length > 999 ? Promise.reject(new Error('too many SQL variables')) : runQuery(keys);
  return {
    createAsyncStorage() {
      const storage = new MemoryStorage();
      storage.getMany = limitKeyCount(storage.getMany.bind(storage));
      storage.removeMany = limitKeyCount(storage.removeMany.bind(storage));
      return storage;
    },
  };
});

const keys = Array.from({ length: 2000 }, (_, index) => `key-${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

describe('appStorage, with more keys than one SQLite statement can bind', () => {
  beforeEach(() => appStorage.setMany(entries));

  it('reads every value', async () => {
    expect(await appStorage.getMany(keys)).toEqual(entries);
  });

  it('removes every value', async () => {
    await appStorage.removeMany(keys);

    expect(await appStorage.getAllKeys()).toEqual([]);
  });
});
