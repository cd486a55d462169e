import { MAX_FILE_NAME_LENGTH } from '../limits';

/** The number of leading bytes that `detectMimeType` needs. */
export const SIGNATURE_LENGTH_BYTES = 1024;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The first extension of each type is its usual one. */
const EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/heic': ['heic', 'heif'],
  'text/csv': ['csv'],
  [XLSX_MIME_TYPE]: ['xlsx'],
};

export type AllowedMimeType = keyof typeof EXTENSIONS_BY_MIME_TYPE;

const HEIC_BOX_TYPES = ['ftypheic', 'ftypheix', 'ftyphevc', 'ftyphevx', 'ftypmif1', 'ftypmsf1'];
// Excel saves a password-protected workbook as an OLE compound file instead of a ZIP archive.
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0'];
const UTF_16_BYTE_ORDER_MARKS = ['\xff\xfe', '\xfe\xff'];

function getExtension(fileName: string): string {
  return /\.([^.]+)$/.exec(fileName.trim())?.[1]?.toLowerCase() ?? '';
}

/**
 * Returns the type that the file signature shows, or null for a type that is not allowed. The extension
 * counts only where a signature cannot decide: CSV has none, and XLSX shares its own with other formats.
 */
export function detectMimeType(leadingBytes: Uint8Array, fileName: string): AllowedMimeType | null {
  const header = String.fromCharCode(...leadingBytes.subarray(0, SIGNATURE_LENGTH_BYTES));
  const hasPrefix = (prefix: string): boolean => header.startsWith(prefix);
  const extension = getExtension(fileName);

  if (hasPrefix('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (hasPrefix('\x89PNG\r\n\x1a\n')) {
    return 'image/png';
  }
  if (HEIC_BOX_TYPES.includes(header.slice(4, 12))) {
    return 'image/heic';
  }
  if (WORKBOOK_SIGNATURES.some(hasPrefix)) {
    return extension === 'xlsx' ? XLSX_MIME_TYPE : null;
  }
  // PDF readers accept a header anywhere in the first 1,024 bytes, and some generators rely on that.
  if (hasPrefix('%PDF-') || (extension === 'pdf' && header.includes('%PDF-'))) {
    return 'application/pdf';
  }
  const isText = UTF_16_BYTE_ORDER_MARKS.some(hasPrefix) || !header.includes('\0');
  return extension === 'csv' && isText ? 'text/csv' : null;
}

export function getUsualExtension(mimeType: string): string {
  const extensionsByMimeType: Record<string, string[]> = EXTENSIONS_BY_MIME_TYPE;
  return extensionsByMimeType[mimeType]?.[0] ?? 'bin';
}

export function isImageMimeType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

/** Returns a name within the length limit, without path separators, whose extension matches `mimeType`. */
export function normalizeFileName(fileName: string, mimeType: AllowedMimeType): string {
  const name = fileName.replace(/[/\\]/g, '-').replace(/\s+/g, ' ').trim();
  const extension = getExtension(name);
  const matchingExtensions = EXTENSIONS_BY_MIME_TYPE[mimeType];
  const hasKnownExtension = Object.values(EXTENSIONS_BY_MIME_TYPE).flat().includes(extension);
  const baseName = hasKnownExtension ? name.slice(0, -extension.length - 1) : name;
  const suffix = matchingExtensions.includes(extension)
    ? name.slice(baseName.length)
    : `.${getUsualExtension(mimeType)}`;
  // Truncation can split a surrogate pair, which Firestore cannot store.
  const truncatedBaseName = baseName
    .slice(0, MAX_FILE_NAME_LENGTH - suffix.length)
    .replace(/[\ud800-\udbff]$/, '');
  return `${truncatedBaseName || 'file'}${suffix}`;
}
