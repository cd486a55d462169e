const MAX_HEADER_LENGTH = 1024;
const FIRST_IMAGE_HEADER_PATTERN = /^%PDF-.*?\/Scan Do\n.*?\/DCTDecode \/Length (\d+) >>\nstream\n/s;

/** Returns the JPEG of the first page of a PDF that the app's `writeScanPdf` wrote, or null for any other file. */
export function findFirstScanImage(content: Buffer): Buffer | null {
  const [header, imageLength] =
    FIRST_IMAGE_HEADER_PATTERN.exec(content.toString('latin1', 0, MAX_HEADER_LENGTH)) ?? [];
  return header ? content.subarray(header.length, header.length + Number(imageLength)) : null;
}
