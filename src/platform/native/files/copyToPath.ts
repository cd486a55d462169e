import BlobUtil from 'react-native-blob-util';
import { moveFile } from './fileSystem';
import { toFilePath } from './fileUris';
import { withTemporaryPath } from './temporaryFiles';

/** Copies through a temporary file, so that a failure leaves no partial file at `targetPath`. */
export function copyToPath(sourceUri: string, targetPath: string): Promise<void> {
  return withTemporaryPath(async temporaryPath => {
    await BlobUtil.fs.cp(toFilePath(sourceUri), temporaryPath);
    await moveFile(temporaryPath, targetPath);
  });
}
