import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import {
  evictDeletedFiles,
  MAX_RECENT_FILE_COUNT,
  MAX_RECENT_SIZE_BYTES,
  recordRecentFile,
  trimRecentFiles,
} from './recentFiles';

/** Each file is used later than the one before it. */
async function recordFiles(files) {
  const userStorage = { storage: new MemoryStorage(), userId: 'user-1' };
  for (const [index, file] of files.entries()) {
    await recordRecentFile(userStorage, { companyId: 'company-1', sizeBytes: 1, usedAt: index, ...file });
  }
  return userStorage;
}

describe('trimRecentFiles', () => {
  it('evicts the least recently used file beyond the size limit', async () => {
    const sizeBytes = MAX_RECENT_SIZE_BYTES / 2;
    const userStorage = await recordFiles(['a', 'b', 'c', 'a'].map(id => ({ id, sizeBytes })));

    expect(await trimRecentFiles(userStorage)).toEqual(new Set(['a', 'c']));
  });

  it('keeps at most MAX_RECENT_FILE_COUNT files', async () => {
    const files = Array.from({ length: MAX_RECENT_FILE_COUNT + 1 }, (_, index) => ({ id: `file-${index}` }));

    expect((await trimRecentFiles(await recordFiles(files))).size).toBe(MAX_RECENT_FILE_COUNT);
  });
});

describe('evictDeletedFiles', () => {
  it('evicts only the deleted documents of the given company', async () => {
    const userStorage = await recordFiles([
      { id: 'existing' },
      { id: 'deleted' },
      { id: 'unknown', companyId: 'company-2' },
    ]);

    await evictDeletedFiles(userStorage, 'company-1', id => id === 'existing');

    expect(await trimRecentFiles(userStorage)).toEqual(new Set(['existing', 'unknown']));
  });
});
