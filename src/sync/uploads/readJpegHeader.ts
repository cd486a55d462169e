import { DomainError } from '@footing/domain/errors';
import type { LocalFiles } from '../../platform/files';

const EXIF_MARKER = 0xffe1;
/** Baseline, extended and progressive: the encodings that a PDF can embed. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_IDENTIFIER = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const SEGMENT_HEADER_LENGTH = 10;
const TIFF_HEADER_LENGTH = 8;
const TAG_ENTRY_LENGTH = 12;
const UPRIGHT_ORIENTATION = 1;

export interface JpegHeader {
  /** The size of the stored pixels, before `orientation` is applied. */
  width: number;
  height: number;
  componentCount: number;
  /** The EXIF orientation, 1 to 8. */
  orientation: number;
}

type ReadView = (start: number, length: number) => Promise<DataView>;

async function readOrientation(readView: ReadView, tiffOffset: number): Promise<number> {
  const tiffHeader = await readView(tiffOffset, TIFF_HEADER_LENGTH);
  const isLittleEndian = tiffHeader.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + tiffHeader.getUint32(4, isLittleEndian);
  const entryCount = (await readView(directoryOffset, 2)).getUint16(0, isLittleEndian);
  const entries = await readView(directoryOffset + 2, entryCount * TAG_ENTRY_LENGTH);
  for (let offset = 0; offset < entries.byteLength; offset += TAG_ENTRY_LENGTH) {
    if (entries.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return entries.getUint16(offset + 8, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
}

/** Reads only segment headers, so the image data stays out of the JavaScript heap. */
export async function readJpegHeader(localFiles: LocalFiles, uri: string): Promise<JpegHeader> {
  const readView: ReadView = async (start, length) => {
    const bytes = await localFiles.readBytes(uri, { start, end: start + length });
    if (bytes.byteLength < length) {
      throw new DomainError('file-unreadable', `JPEG ends before offset=${start + length}`);
    }
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  };

  let orientation = UPRIGHT_ORIENTATION;
  let offset = 2;
  let segment = await readView(offset, SEGMENT_HEADER_LENGTH);
  while (!FRAME_MARKERS.includes(segment.getUint16(0))) {
    if (segment.getUint16(0) === EXIF_MARKER && segment.getUint32(4) === EXIF_IDENTIFIER) {
      orientation = await readOrientation(readView, offset + SEGMENT_HEADER_LENGTH);
    }
    offset += 2 + segment.getUint16(2);
    segment = await readView(offset, SEGMENT_HEADER_LENGTH);
  }
  return {
    height: segment.getUint16(5),
    width: segment.getUint16(7),
    componentCount: segment.getUint8(9),
    orientation,
  };
}
