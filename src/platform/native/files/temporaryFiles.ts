import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import { createParentDirectory, removeIfPresent } from './fileSystem';
import { toSafeFileName } from './toSafeFileName';

let staleFileRemoval: Promise<void> | undefined;

/** Android's share_download_paths.xml names this directory too. */
function getTemporaryDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/temporary`;
}

export function removeTemporaryFiles(): Promise<void> {
  return removeIfPresent(getTemporaryDirectory());
}

async function preparePath(relativePath: string): Promise<string> {
  // The first call of a process removes what earlier processes left. The next process retries a failure.
  staleFileRemoval ??= removeTemporaryFiles().catch(() => {});
  await staleFileRemoval;

  const path = `${getTemporaryDirectory()}/${relativePath}`;
  await createParentDirectory(path);
  return path;
}

/** Returns an unused path that ends in `fileName`, for a file that lasts until the session or the process ends. */
export function createTemporaryPath(fileName: string): Promise<string> {
  return preparePath(`${uuid.v4()}/${toSafeFileName(fileName)}`);
}

/** Runs `operation` with an unused path that has no URL-reserved characters, then removes the file. */
export async function withTemporaryPath<Result>(
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = await preparePath(uuid.v4());
  try {
    return await operation(path);
  } finally {
    await removeIfPresent(path);
  }
}
