import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import { DiskFullError } from '../../DiskFullError';
import { removeIfPresent } from './fileSystem';

const PROBE_SIZE_BYTES = 1024 * 1024;

/** Writes a probe file, because on Android `fs.df` also counts the blocks that the system reserves. */
export async function requireDiskSpace(): Promise<void> {
  const probePath = `${BlobUtil.fs.dirs.CacheDir}/disk-probe-${uuid.v4()}`;
  try {
    await BlobUtil.fs.writeFile(probePath, '0'.repeat(PROBE_SIZE_BYTES), 'utf8');
  } catch (error) {
    throw new DiskFullError(`Writing PROBE_SIZE_BYTES=${PROBE_SIZE_BYTES} failed: ${error}`);
  } finally {
    await removeIfPresent(probePath);
  }
}

/**
 * Rejects with a DiskFullError if the disk is full, and otherwise with `error`. The libraries' errors do not
 * tell: on Android, a full disk and a lost connection both end a download with "Download interrupted."
 */
export async function throwFileError(error: unknown): Promise<never> {
  await requireDiskSpace();
  throw error;
}
