import type { Readable } from 'node:stream';

/** The smallest size that S3 accepts for every part but the last. */
export const PART_SIZE_BYTES = 5 * 1024 * 1024;

export interface MultipartUpload {
  key: string;
  uploadId: string;
}

export interface StoredPart {
  /** Starts at 1. */
  partNumber: number;
  sizeBytes: number;
  etag: string;
}

/** Removing something that does not exist is not an error. */
export interface ObjectStore {
  createMultipartUpload(key: string, contentType: string): Promise<MultipartUpload>;
  /** The URL accepts one PUT of exactly `sizeBytes` bytes. */
  signPartUrl(upload: MultipartUpload, partNumber: number, sizeBytes: number): Promise<string>;
  putPart(upload: MultipartUpload, partNumber: number, content: Uint8Array): Promise<StoredPart>;
  /** Returns the first 1,000 parts. A completed or aborted upload has none, like a new one. */
  listParts(upload: MultipartUpload): Promise<StoredPart[]>;
  completeMultipartUpload(upload: MultipartUpload, parts: StoredPart[]): Promise<void>;
  abortMultipartUpload(upload: MultipartUpload): Promise<void>;
  hasObject(key: string): Promise<boolean>;
  /** Rejects when the object does not exist. */
  readObject(key: string): Promise<Readable>;
  putObject(key: string, content: Uint8Array, contentType: string): Promise<void>;
  deleteObject(key: string): Promise<void>;
  /** The URL expires after 15 minutes. */
  signDownloadUrl(key: string): Promise<string>;
}
