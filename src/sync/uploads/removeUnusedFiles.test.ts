import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDocument } from '../../../dev/fixtures/builders';
import { DiskLocalFiles } from '../../../dev/standIns/DiskLocalFiles';
import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import { getDraftsPrefix, getOutboxPrefix } from '../storage/storageKeys';
import { getLocalFilePath, getLocalThumbnailPath } from './localPaths';
import { removeUnusedFiles, removeUnusedThumbnails } from './removeUnusedFiles';

const userId = 'user-1';
let directory, localFiles;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'footing-cleanup-'));
  localFiles = new DiskLocalFiles(directory);
});

afterEach(() => rm(directory, { recursive: true }));

describe('removeUnusedFiles', () => {
  it.each([
    ['keeps a file that a draft names', getDraftsPrefix(userId), true],
    ['keeps a file that an unreadable outbox item names', getOutboxPrefix(userId), true],
    ['removes a file that only the replica names', `users/${userId}/replica/`, false],
  ])('%s', async (_description, keyPrefix, isKept) => {
    const file = buildDocument();
    await localFiles.appendText('%PDF', getLocalFilePath(userId, file));
    const storage = new MemoryStorage();
    await storage.setMany({ [`${keyPrefix}value`]: `{"id":"${file.id}"` });

    await removeUnusedFiles({ localFiles, userId }, storage);

    expect(await localFiles.hasFile(getLocalFilePath(userId, file))).toBe(isKept);
  });
});

describe('removeUnusedThumbnails', () => {
  it.each([
    ['keeps the thumbnail of an existing document', 'active', 'existing', true],
    ["keeps the thumbnails of the user's other company", 'other', 'unknown', true],
    ['removes the thumbnail of a deleted document', 'active', 'deleted', false],
    ['removes the thumbnails of a former company', 'former', 'existing', false],
  ])('%s', async (_description, companyId, id, isKept) => {
    const path = getLocalThumbnailPath(userId, { companyId, id });
    await localFiles.appendText('image', path);

    await removeUnusedThumbnails(
      { localFiles, userId },
      {
        companyIds: ['active', 'other'],
        loadedCompanyId: 'active',
        hasDocument: documentId => documentId === 'existing',
      },
    );

    expect(await localFiles.hasFile(path)).toBe(isKept);
  });
});
