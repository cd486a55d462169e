const FILE_URI_PREFIX = 'file://';

export function toFileUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** blob-util takes paths: it decodes no percent escapes, and on iOS it does not strip the scheme. */
export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_URI_PREFIX)) {
    throw new Error(`uri=${uri} is not a file URI`);
  }
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}
