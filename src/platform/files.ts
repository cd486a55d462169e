/** A file as a picker returns it. `uri` is temporary, and the name's extension may be wrong. */
export interface PickedFile {
  uri: string;
  fileName: string;
  sizeBytes: number;
  /** The picker could not copy the file from its provider, so `uri` cannot be read. */
  copyError?: unknown;
}

/** Each method resolves an empty array when the user cancels, and rejects when the picker fails. */
export interface FilePickers {
  /** Returns one upright JPEG, scaled to about 1 MB. On a full disk, rejects with a DiskFullError. */
  capturePhoto(): Promise<PickedFile[]>;
  pickPhotos(selectionLimit: number): Promise<PickedFile[]>;
  /** Returns the files unchanged. Every type is selectable, since providers misreport types. */
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
}

export type PermissionName = 'camera' | 'photos';

/** `denied` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts only where the system picker needs the permission. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** `start` is inclusive and `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface RangeUpload {
  uri: string;
  range: ByteRange;
  url: string;
  onProgress: (sentBytes: number) => void;
}

/**
 * The app's private file storage. Persist a `relativePath`, never a URI: an app update can move the root.
 * Methods that write create missing parent directories. A method that fails on a full disk rejects with a
 * DiskFullError; `readBytes` and `uploadRange` need space too, for a temporary copy of the range.
 */
export interface LocalFiles {
  getUri(relativePath: string): string;
  hasFile(relativePath: string): Promise<boolean>;
  /** Returns the names of the directory's entries; an empty array if it does not exist. */
  listDirectory(relativePath: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(relativePath: string): Promise<void>;
  /** Removes the copies that picking and sharing have left outside this storage. */
  removeTemporaryFiles(): Promise<void>;
  copyFile(sourceUri: string, relativePath: string): Promise<void>;
  /** Appends the bytes of `sourceUri` outside the JavaScript heap, creating the file if needed. */
  appendFile(sourceUri: string, relativePath: string): Promise<void>;
  /** Appends UTF-8 text, creating the file if needed. */
  appendText(text: string, relativePath: string): Promise<void>;
  /** Resolves the HTTP status and stores the body only for a 2xx. Rejects when the host is unreachable. */
  downloadFile(url: string, relativePath: string): Promise<{ status: number }>;
  /** Rejects the running downloads, and resolves once none of them can still store a file. */
  cancelDownloads(): Promise<void>;
  getSizeBytes(uri: string): Promise<number>;
  /** For headers and signatures: the bytes enter the JavaScript heap. Stops at the end of the file. */
  readBytes(uri: string, range: ByteRange): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Returns the lower-case hex digest. */
  computeSha256(uri: string): Promise<string>;
  /** PUTs the range and resolves the HTTP status. Rejects when the host is unreachable or the transfer stalls. */
  uploadRange(upload: RangeUpload): Promise<{ status: number }>;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves also when the user cancels. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}

export type UploadProgressListener = (sentBytes: number, totalBytes: number) => void;

/**
 * Stores the bytes of documents by `Document.fileKey`. Methods reject with a DomainError: a transient
 * code when the store is unreachable, and any other code when it refuses.
 */
export interface FileStore {
  /** Sends the parts that the store does not have yet, then completes the upload. */
  upload(localUri: string, key: string, onProgress: UploadProgressListener): Promise<void>;
  /** Continues an interrupted `upload` of this process, with the same file and listener. */
  resume(key: string): Promise<void>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
