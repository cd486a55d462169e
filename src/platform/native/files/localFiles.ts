import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { ByteRange, LocalFiles } from '../../files';
import { copyToPath } from './copyToPath';
import { throwFileError } from './diskSpace';
import { getFileSize, removeIfPresent, requireFileSize } from './fileSystem';
import { cancelDownloads, downloadToPath, uploadRange } from './fileTransfers';
import { toFilePath, toFileUri } from './fileUris';
import { removeTemporaryFiles, withTemporaryPath } from './temporaryFiles';

/** The system never purges either root, and both native projects exclude theirs from backups. */
function getAbsolutePath(relativePath: string): string {
  const { dirs } = BlobUtil.fs;
  const rootDirectory = Platform.OS === 'ios' ? `${dirs.LibraryDir}/Application Support` : dirs.DocumentDir;
  return `${rootDirectory}/footing/${relativePath}`;
}

async function listDirectory(relativePath: string): Promise<string[]> {
  const path = getAbsolutePath(relativePath);
  return (await BlobUtil.fs.isDir(path)) ? BlobUtil.fs.ls(path) : [];
}

async function appendFile(sourceUri: string, relativePath: string): Promise<void> {
  const sourcePath = toFilePath(sourceUri);
  const targetPath = getAbsolutePath(relativePath);
  const sourceBytes = await getFileSize(sourcePath);
  const existingBytes = (await BlobUtil.fs.exists(targetPath)) ? await getFileSize(targetPath) : 0;
  await BlobUtil.fs.appendFile(targetPath, sourcePath, 'uri');
  await requireFileSize(targetPath, existingBytes + sourceBytes);
}

function readBytes(uri: string, range: ByteRange): Promise<Uint8Array> {
  return withTemporaryPath(async slicePath => {
    const sourcePath = toFilePath(uri);
    const end = Math.min(range.end, await getFileSize(sourcePath));
    await BlobUtil.fs.slice(sourcePath, slicePath, range.start, range.end);
    await requireFileSize(slicePath, Math.max(end - range.start, 0));
    const binaryString = BlobUtil.base64.decode(await BlobUtil.fs.readFile(slicePath, 'base64'));
    return Uint8Array.from(binaryString, character => character.charCodeAt(0));
  });
}

export const localFiles: LocalFiles = {
  getUri: relativePath => toFileUri(getAbsolutePath(relativePath)),
  hasFile: relativePath => BlobUtil.fs.exists(getAbsolutePath(relativePath)),
  listDirectory,
  removePath: relativePath => removeIfPresent(getAbsolutePath(relativePath)),
  removeTemporaryFiles,
  copyFile: (sourceUri, relativePath) => copyToPath(sourceUri, getAbsolutePath(relativePath)),
  appendFile: (sourceUri, relativePath) => appendFile(sourceUri, relativePath).catch(throwFileError),
  async appendText(text, relativePath) {
    await BlobUtil.fs.appendFile(getAbsolutePath(relativePath), text, 'utf8').catch(throwFileError);
  },
  downloadFile: (url, relativePath) => downloadToPath(url, getAbsolutePath(relativePath)),
  cancelDownloads,
  getSizeBytes: async uri => getFileSize(toFilePath(uri)),
  readBytes,
  readBase64: async uri => BlobUtil.fs.readFile(toFilePath(uri), 'base64'),
  computeSha256: async uri => BlobUtil.fs.hash(toFilePath(uri), 'sha256'),
  uploadRange,
};
