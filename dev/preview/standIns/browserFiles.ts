import { createStore, delMany, get, keys as getKeys, set, update } from 'idb-keyval';
import type { LocalFiles, Sharing } from '../../../src/platform/files';
import { getDatabaseNames } from '../deviceSettings';

const URI_PREFIX = 'file:///app/';

const store = createStore(getDatabaseNames().files, 'files');
/** Picked files. Like a phone's temporary files, they do not outlast the process. */
const temporaryFiles = new Map<string, Blob>();
let downloadController = new AbortController();

export function isLocalUri(uri: string): boolean {
  return uri.startsWith('file:');
}

export function createTemporaryFile(blob: Blob): string {
  const uri = `file:///tmp/${crypto.randomUUID()}`;
  temporaryFiles.set(uri, blob);
  return uri;
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = uri.startsWith(URI_PREFIX)
    ? await get<Blob>(uri.slice(URI_PREFIX.length), store)
    : temporaryFiles.get(uri);
  if (!blob) {
    throw new Error(`No file at uri=${uri}`);
  }
  return blob;
}

/** A stored `File` would be only a reference to the original on disk. */
async function copyBlob(uri: string): Promise<Blob> {
  const blob = await readBlob(uri);
  return new Blob([await blob.arrayBuffer()]);
}

function appendToFile(content: BlobPart, relativePath: string): Promise<void> {
  return update<Blob>(relativePath, blob => new Blob(blob ? [blob, content] : [content]), store);
}

async function listDescendantPaths(relativePath: string): Promise<string[]> {
  const paths = await getKeys<string>(store);
  return paths.filter(path => path.startsWith(`${relativePath}/`));
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Stores each file as a Blob in IndexedDB, keyed by its relative path. */
export const browserLocalFiles: LocalFiles = {
  getUri: relativePath => `${URI_PREFIX}${relativePath}`,
  hasFile: async relativePath => (await get(relativePath, store)) !== undefined,
  async listDirectory(relativePath) {
    const paths = await listDescendantPaths(relativePath);
    return [...new Set(paths.flatMap(path => path.slice(relativePath.length + 1).split('/', 1)))];
  },
  async removePath(relativePath) {
    await delMany([relativePath, ...(await listDescendantPaths(relativePath))], store);
  },
  removeTemporaryFiles: async () => temporaryFiles.clear(),
  copyFile: async (sourceUri, relativePath) => set(relativePath, await copyBlob(sourceUri), store),
  appendFile: async (sourceUri, relativePath) => appendToFile(await copyBlob(sourceUri), relativePath),
  appendText: appendToFile,
  async downloadFile(url, relativePath) {
    const response = await fetch(url, { signal: downloadController.signal });
    if (response.ok) {
      await set(relativePath, await response.blob(), store);
    }
    return { status: response.status };
  },
  async cancelDownloads() {
    downloadController.abort();
    downloadController = new AbortController();
  },
  getSizeBytes: async uri => (await readBlob(uri)).size,
  async readBytes(uri, range) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(range.start, range.end).arrayBuffer());
  },
  async readBase64(uri) {
    const dataUrl = await readDataUrl(await readBlob(uri));
    return dataUrl.split(',')[1] ?? '';
  },
  async computeSha256(uri) {
    const blob = await readBlob(uri);
    const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  async uploadRange({ uri, range, url, onProgress }) {
    const body = (await readBlob(uri)).slice(range.start, range.end);
    const { status } = await fetch(url, { method: 'PUT', body });
    onProgress(body.size);
    return { status };
  },
};

/** Downloads the file in place of the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await readBlob(uri));
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};
