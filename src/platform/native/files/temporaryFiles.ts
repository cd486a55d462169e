import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import { throwFileError } from './diskSpace';
import { createParentDirectory, removeIfPresent } from './fileSystem';
import { toSafeFileName } from './toSafeFileName';

const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

let staleFileRemoval: Promise<void> | undefined;

/** Android's share_download_paths.xml names this directory too. */
function getTemporaryDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/temporary`;
}

/** On Android, the image picker leaves an unreported copy of each original, with its location metadata. */
export async function removeImagePickerFiles(): Promise<void> {
  const cacheDirectory = BlobUtil.fs.dirs.CacheDir;
  for (const fileName of await BlobUtil.fs.ls(cacheDirectory)) {
    if (fileName.startsWith(IMAGE_PICKER_FILE_PREFIX)) {
      await removeIfPresent(`${cacheDirectory}/${fileName}`);
    }
  }
}

export async function removeTemporaryFiles(): Promise<void> {
  await Promise.all([removeIfPresent(getTemporaryDirectory()), removeImagePickerFiles()]);
}

async function preparePath(relativePath: string): Promise<string> {
  // The first call of a process removes what earlier processes left. The next process retries a failure.
  staleFileRemoval ??= removeIfPresent(getTemporaryDirectory()).catch(() => {});
  await staleFileRemoval;

  const path = `${getTemporaryDirectory()}/${relativePath}`;
  await createParentDirectory(path).catch(throwFileError);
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
    // The cause is determined first, because removing a partial file frees its space.
    return await operation(path).catch(throwFileError);
  } finally {
    await removeIfPresent(path);
  }
}
