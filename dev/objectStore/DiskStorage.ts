import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, type ReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { S3Error } from './S3Error';

export interface PartEntry {
  partNumber: number;
  sizeBytes: number;
}

type Content = AsyncIterable<Uint8Array>;

async function* concatenateFiles(paths: string[]): Content {
  for (const path of paths) {
    yield* createReadStream(path);
  }
}

/** Keeps each object as one file, and each multipart upload as a directory of parts. */
export class DiskStorage {
  private readonly directory: string;

  private constructor(directory: string) {
    this.directory = directory;
  }

  static async open(directory: string): Promise<DiskStorage> {
    await mkdir(directory, { recursive: true });
    return new DiskStorage(directory);
  }

  async getObjectSize(key: string): Promise<number> {
    if (!existsSync(this.getObjectPath(key))) {
      throw new S3Error(404, 'NoSuchKey');
    }
    return (await stat(this.getObjectPath(key))).size;
  }

  readObject(key: string): ReadStream {
    return createReadStream(this.getObjectPath(key));
  }

  writeObject(key: string, content: Content): Promise<void> {
    return this.writeAtomically(this.getObjectPath(key), content);
  }

  deleteObject(key: string): Promise<void> {
    return rm(this.getObjectPath(key), { force: true });
  }

  async createUpload(key: string): Promise<string> {
    const uploadId = randomUUID();
    await mkdir(this.getUploadDirectory(key, uploadId));
    return uploadId;
  }

  writePart(key: string, uploadId: string, partNumber: number, content: Content): Promise<void> {
    return this.writeAtomically(join(this.requireUploadDirectory(key, uploadId), `${partNumber}`), content);
  }

  async listParts(key: string, uploadId: string): Promise<PartEntry[]> {
    const uploadDirectory = this.requireUploadDirectory(key, uploadId);
    const partNumbers = (await readdir(uploadDirectory)).map(Number).sort((left, right) => left - right);
    return Promise.all(
      partNumbers.map(async partNumber => ({
        partNumber,
        sizeBytes: (await stat(join(uploadDirectory, `${partNumber}`))).size,
      })),
    );
  }

  async completeUpload(key: string, uploadId: string, partNumbers: number[]): Promise<void> {
    const uploadDirectory = this.requireUploadDirectory(key, uploadId);
    const partPaths = partNumbers.map(partNumber => join(uploadDirectory, `${partNumber}`));
    if (!partPaths.every(existsSync)) {
      throw new S3Error(400, 'InvalidPart');
    }
    await this.writeObject(key, concatenateFiles(partPaths));
    await this.deleteUpload(key, uploadId);
  }

  deleteUpload(key: string, uploadId: string): Promise<void> {
    return rm(this.requireUploadDirectory(key, uploadId), { recursive: true, force: true });
  }

  private getObjectPath(key: string): string {
    return join(this.directory, `object-${encodeURIComponent(key)}`);
  }

  private getUploadDirectory(key: string, uploadId: string): string {
    return join(this.directory, `upload-${encodeURIComponent(`${key}/${uploadId}`)}`);
  }

  private requireUploadDirectory(key: string, uploadId: string): string {
    const uploadDirectory = this.getUploadDirectory(key, uploadId);
    if (!existsSync(uploadDirectory)) {
      throw new S3Error(404, 'NoSuchUpload');
    }
    return uploadDirectory;
  }

  /** An interrupted request must leave no partial object or part. */
  private async writeAtomically(path: string, content: Content): Promise<void> {
    const temporaryPath = join(this.directory, `temporary-${randomUUID()}`);
    try {
      await pipeline(content, createWriteStream(temporaryPath));
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}
