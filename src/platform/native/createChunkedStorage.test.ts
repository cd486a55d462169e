import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import { createChunkedStorage } from './createChunkedStorage';

function requireBindableKeys(boundKeys) {
  if (boundKeys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

/** AsyncStorage before Android 12. A write reads its keys back, so it has the same limit as a read. */
class LimitedDatabase extends MemoryStorage {
  /** Runs before the write that contains the last of the test's keys. */
  onLastChunk = async () => {};

  async getMany(readKeys) {
    requireBindableKeys(readKeys);
    return super.getMany(readKeys);
  }

  async setMany(writtenEntries) {
    requireBindableKeys(Object.keys(writtenEntries));
    if (keys.at(-1) in writtenEntries) {
      await this.onLastChunk();
    }
    return super.setMany(writtenEntries);
  }

  async removeMany(removedKeys) {
    requireBindableKeys(removedKeys);
    return super.removeMany(removedKeys);
  }
}

const keys = Array.from({ length: 2000 }, (_, index) => `key-${index}`);
const entries = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));

let database;
let storage;

beforeEach(() => {
  database = new LimitedDatabase();
  storage = createChunkedStorage(database);
});

describe('with more keys than one SQLite statement can bind', () => {
  it('reads every written value after a restart', async () => {
    await storage.setMany(entries);

    expect(await createChunkedStorage(database).getMany(keys)).toEqual(entries);
  });

  it('replaces an existing value', async () => {
    await storage.setMany({ 'key-0': 'old value' });

    await storage.setMany(entries);

    expect(await storage.getMany(['key-0'])).toEqual({ 'key-0': 'value of key-0' });
  });

  it('removes every value', async () => {
    await storage.setMany(entries);

    await storage.removeMany(keys);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('changes nothing when the disk fills during a write', async () => {
    await storage.setMany({ 'key-0': 'old value' });
    database.onLastChunk = () => Promise.reject(new Error('database or disk is full'));

    await expect(storage.setMany(entries)).rejects.toThrow('disk is full');

    expect(Object.fromEntries(database.entries)).toEqual({ 'key-0': 'old value' });
  });

  it('keeps nothing of a write during which the process ended', async () => {
    await new Promise(resolve => {
      database.onLastChunk = () => {
        resolve();
        return new Promise(() => {});
      };
      storage.setMany(entries);
    });

    expect(await createChunkedStorage(database).getAllKeys()).toEqual([]);
  });
});
