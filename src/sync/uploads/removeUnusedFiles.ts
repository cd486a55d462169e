import type { KeyValueStorage } from '../../platform/device';
import type { LocalFiles } from '../../platform/files';
import { getDraftsPrefix, getOutboxPrefix } from '../storage/storageKeys';
import { getFilesDirectory, getThumbnailsDirectory } from './localPaths';
import type { UserFiles } from './stageFiles';

export interface ThumbnailUsage {
  companyIds: string[];
  /** The company whose documents are all known, if any. */
  loadedCompanyId: string | null;
  /** Whether that company has the document. */
  hasDocument: (documentId: string) => boolean;
}

async function readStoredText(storage: KeyValueStorage, keyPrefix: string): Promise<string> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  return keys.length > 0 ? Object.values(await storage.getMany(keys)).join() : '';
}

async function removeEntries(
  localFiles: LocalFiles,
  directory: string,
  entryNames: string[],
  isIdUsed: (id: string) => boolean,
): Promise<void> {
  for (const entryName of entryNames) {
    if (!isIdUsed(entryName.replace(/\..*/, ''))) {
      await localFiles.removePath(`${directory}/${entryName}`);
    }
  }
}

/**
 * Removes the files that no draft and no outbox item names. It searches the stored text, so that an item
 * which this version cannot parse keeps its file. Call it before the user can pick a file.
 */
export async function removeUnusedFiles(
  { localFiles, userId }: UserFiles,
  storage: KeyValueStorage,
): Promise<void> {
  const directory = getFilesDirectory(userId);
  const fileNames = await localFiles.listDirectory(directory);
  if (fileNames.length === 0) {
    return;
  }
  // A file enters the outbox before it leaves its draft, so reading in this order finds it in at least one.
  const draftText = await readStoredText(storage, getDraftsPrefix(userId));
  const outboxText = await readStoredText(storage, getOutboxPrefix(userId));
  await removeEntries(
    localFiles,
    directory,
    fileNames,
    id => draftText.includes(id) || outboxText.includes(id),
  );
}

/** Removes the thumbnails of former companies and of the active company's deleted documents. */
export async function removeUnusedThumbnails(
  { localFiles, userId }: UserFiles,
  { companyIds, loadedCompanyId, hasDocument }: ThumbnailUsage,
): Promise<void> {
  const rootDirectory = getThumbnailsDirectory(userId);
  const directoryNames = await localFiles.listDirectory(rootDirectory);
  await removeEntries(localFiles, rootDirectory, directoryNames, id => companyIds.includes(id));
  if (loadedCompanyId !== null) {
    const directory = `${rootDirectory}/${loadedCompanyId}`;
    await removeEntries(localFiles, directory, await localFiles.listDirectory(directory), hasDocument);
  }
}
