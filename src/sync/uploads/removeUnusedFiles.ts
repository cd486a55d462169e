import type { KeyValueStorage } from '../../platform/device';
import type { LocalFiles } from '../../platform/files';
import { getDraftsPrefix, getOutboxPrefix } from '../storage/storageKeys';
import { readStoredText } from '../storage/storedValues';
import { getFilesDirectory, getThumbnailsDirectory } from './localPaths';
import type { UserFiles } from './stageFiles';

export interface ThumbnailUsage {
  companyIds: string[];
  /** The company whose documents are all known, if any. */
  loadedCompanyId: string | null;
  /** Whether that company has the document. */
  hasDocument: (documentId: string) => boolean;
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
 * which this version cannot parse keeps its file. A file that is being picked is in no draft yet, so a call
 * during a session must narrow the ids with `isRemovable`.
 */
export async function removeUnusedFiles(
  { localFiles, userId }: UserFiles,
  storage: KeyValueStorage,
  isRemovable: (documentId: string) => boolean = () => true,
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
    id => !isRemovable(id) || draftText.includes(id) || outboxText.includes(id),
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
