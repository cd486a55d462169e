import { splitIntoChunks } from '@footing/domain/arrays';
import { SerialQueue } from '../../sync/SerialQueue';
import type { KeyValueStorage } from '../device';

/** AsyncStorage binds all keys of a call in one statement. Before Android 12, SQLite binds at most this many. */
const MAX_KEYS_PER_CALL = 999;

/** Holds a JSON array of the keys that an unfinished write is adding. */
const UNDO_LOG_KEY = 'undoLog';

async function removeInChunks(database: KeyValueStorage, keys: string[]): Promise<void> {
  await Promise.all(splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(keyChunk => database.removeMany(keyChunk)));
}

async function rollBackWrite(database: KeyValueStorage): Promise<void> {
  const { [UNDO_LOG_KEY]: undoLog } = await database.getMany([UNDO_LOG_KEY]);
  if (undoLog) {
    await removeInChunks(database, JSON.parse(undoLog) as string[]);
    await database.removeMany([UNDO_LOG_KEY]);
  }
}

/** Only new keys are split. Existing ones change in the last call, which commits by emptying the undo log. */
async function writeInChunks(database: KeyValueStorage, entries: [string, string][]): Promise<void> {
  const storedKeys = new Set(await database.getAllKeys());
  const addedEntries = entries.filter(([key]) => !storedKeys.has(key));
  const replacedEntries = entries.filter(([key]) => storedKeys.has(key));
  await database.setMany({ [UNDO_LOG_KEY]: JSON.stringify(addedEntries.map(([key]) => key)) });
  try {
    for (const entryChunk of splitIntoChunks(addedEntries, MAX_KEYS_PER_CALL)) {
      await database.setMany(Object.fromEntries(entryChunk));
    }
    await database.setMany({ ...Object.fromEntries(replacedEntries), [UNDO_LOG_KEY]: '[]' });
  } catch (error) {
    await rollBackWrite(database);
    throw error;
  }
}

/** Splits a call with more than MAX_KEYS_PER_CALL keys. A split write still stores all of its entries or none. */
export function createChunkedStorage(database: KeyValueStorage): KeyValueStorage {
  const splitWriteQueue = new SerialQueue();
  // The previous process can have ended during a write. The next split write or launch retries a failure.
  const recovery = splitWriteQueue.runTask(() => rollBackWrite(database)).catch(() => {});

  return {
    async getMany(keys) {
      await recovery;
      const reads = splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(keyChunk => database.getMany(keyChunk));
      return Object.assign({}, ...(await Promise.all(reads)));
    },
    setMany(entries) {
      if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) {
        return database.setMany(entries);
      }
      return splitWriteQueue.runTask(async () => {
        await rollBackWrite(database);
        await writeInChunks(database, Object.entries(entries));
      });
    },
    removeMany: keys => removeInChunks(database, keys),
    async getAllKeys() {
      await recovery;
      return (await database.getAllKeys()).filter(key => key !== UNDO_LOG_KEY);
    },
  };
}
