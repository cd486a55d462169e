import BlobUtil from 'react-native-blob-util';

export async function createParentDirectory(path: string): Promise<void> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects when the directory exists.
    if (!(await BlobUtil.fs.isDir(directory))) {
      throw error;
    }
  }
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    // On Android, `unlink` rejects when the path is missing.
    if (await BlobUtil.fs.exists(path)) {
      throw error;
    }
  }
}

export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  await createParentDirectory(targetPath);
  // On iOS, `mv` rejects when the target exists.
  await removeIfPresent(targetPath);
  await BlobUtil.fs.mv(sourcePath, targetPath);
}

export async function getFileSize(path: string): Promise<number> {
  const { size } = await BlobUtil.fs.stat(path);
  return size;
}

/** On iOS, blob-util's stream writes ignore errors, so a full disk leaves a truncated file. */
export async function requireFileSize(path: string, expectedBytes: number): Promise<void> {
  const sizeBytes = await getFileSize(path);
  if (sizeBytes !== expectedBytes) {
    throw new Error(`path=${path} has sizeBytes=${sizeBytes}, expectedBytes=${expectedBytes}`);
  }
}
