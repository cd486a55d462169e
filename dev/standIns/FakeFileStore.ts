import { DomainError } from '@footing/domain/errors';
import type { FileStore, LocalFiles, UploadProgressListener } from '../../src/platform/files';

const STEP_COUNT = 4;

/** `failing` loses the connection halfway through an upload. `refusing` rejects every request. */
export type FakeFileStoreMode = 'normal' | 'slow' | 'failing' | 'refusing';

interface FakeFileStoreOptions {
  /** Holds both the source files and the stored copies. */
  localFiles: LocalFiles;
  /** Stands in for the server's verification, which sets the Document's status to `uploaded`. */
  onStored?: (key: string) => Promise<void>;
  /** The duration of each quarter of an upload in `slow` mode. */
  stepDelayMs?: number;
}

interface UnfinishedUpload {
  localUri: string;
  onProgress: UploadProgressListener;
  completedStepCount: number;
}

function getStoredPath(key: string): string {
  return `fake-file-store/${key}`;
}

export class FakeFileStore implements FileStore {
  mode: FakeFileStoreMode = 'normal';
  private readonly options: FakeFileStoreOptions;
  private readonly unfinishedUploads = new Map<string, UnfinishedUpload>();

  constructor(options: FakeFileStoreOptions) {
    this.options = options;
  }

  upload(localUri: string, key: string, onProgress: UploadProgressListener): Promise<void> {
    const completedStepCount = this.unfinishedUploads.get(key)?.completedStepCount ?? 0;
    this.unfinishedUploads.set(key, { localUri, onProgress, completedStepCount });
    return this.resume(key);
  }

  async resume(key: string): Promise<void> {
    const { localFiles, onStored, stepDelayMs = 1000 } = this.options;
    const upload = this.unfinishedUploads.get(key);
    if (!upload) {
      throw new DomainError('local-file-missing', `key=${key} has no unfinished upload`);
    }
    const sizeBytes = await localFiles.getSizeBytes(upload.localUri);
    while (upload.completedStepCount < STEP_COUNT) {
      if (this.mode === 'refusing' || upload.completedStepCount >= STEP_COUNT / 2) {
        this.requireAvailable(key);
      }
      if (this.mode === 'slow') {
        await new Promise<void>(resolve => setTimeout(resolve, stepDelayMs));
      }
      upload.completedStepCount += 1;
      upload.onProgress(Math.round((sizeBytes * upload.completedStepCount) / STEP_COUNT), sizeBytes);
    }
    await localFiles.copyFile(upload.localUri, getStoredPath(key));
    await onStored?.(key);
    this.unfinishedUploads.delete(key);
  }

  async getUrl(key: string): Promise<string> {
    this.requireAvailable(key);
    if (!(await this.options.localFiles.hasFile(getStoredPath(key)))) {
      throw new DomainError('file-not-uploaded', `key=${key} is not stored`);
    }
    return this.options.localFiles.getUri(getStoredPath(key));
  }

  async remove(key: string): Promise<void> {
    this.requireAvailable(key);
    this.unfinishedUploads.delete(key);
    await this.options.localFiles.removePath(getStoredPath(key));
  }

  private requireAvailable(key: string): void {
    if (this.mode === 'failing' || this.mode === 'refusing') {
      const code = this.mode === 'failing' ? 'server-unavailable' : 'upload-refused';
      throw new DomainError(code, `FakeFileStore has mode=${this.mode} for key=${key}`);
    }
  }
}
