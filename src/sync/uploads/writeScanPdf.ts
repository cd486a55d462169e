import type { LocalFiles } from '../../platform/files';
import { readJpegHeader, type JpegHeader } from './readJpegHeader';

const PAGE_WIDTH_POINTS = 612;
/** Objects 1 and 2 are the catalog and the page tree. Each page adds its page, content and image objects. */
const FIRST_PAGE_OBJECT_NUMBER = 3;
const OBJECTS_PER_PAGE = 3;

/** An object of the PDF: ASCII text, optionally around the bytes of a JPEG file. */
interface PdfObject {
  text: string;
  image?: { uri: string; sizeBytes: number };
}

/** PDF viewers ignore EXIF, so this matrix maps the stored pixels upright onto the page. */
function getImageMatrix(orientation: number, width: number, height: number): number[] {
  const matrixByOrientation: Record<number, number[]> = {
    2: [-width, 0, 0, height, width, 0],
    3: [-width, 0, 0, -height, width, height],
    4: [width, 0, 0, -height, 0, height],
    5: [0, -height, -width, 0, width, height],
    6: [0, -height, width, 0, 0, height],
    7: [0, height, width, 0, 0, 0],
    8: [0, height, -width, 0, width, 0],
  };
  return matrixByOrientation[orientation] ?? [width, 0, 0, height, 0, 0];
}

function getPageHeight({ width, height, orientation }: JpegHeader): number {
  const isSideways = orientation >= 5 && orientation <= 8;
  return Math.round(PAGE_WIDTH_POINTS * (isSideways ? width / height : height / width));
}

async function buildPageObjects(
  localFiles: LocalFiles,
  uri: string,
  objectNumber: number,
): Promise<PdfObject[]> {
  const header = await readJpegHeader(localFiles, uri);
  const sizeBytes = await localFiles.getSizeBytes(uri);
  const pageHeight = getPageHeight(header);
  const content = `${getImageMatrix(header.orientation, PAGE_WIDTH_POINTS, pageHeight).join(' ')} cm /Scan Do`;
  const colorSpace = header.componentCount === 1 ? 'DeviceGray' : 'DeviceRGB';
  return [
    {
      text:
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH_POINTS} ${pageHeight}] ` +
        `/Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Scan ${objectNumber + 2} 0 R >> >> >>`,
    },
    { text: `<< /Length ${content.length} >>\nstream\n${content}\nendstream` },
    {
      text:
        `<< /Type /XObject /Subtype /Image /Width ${header.width} /Height ${header.height} ` +
        `/ColorSpace /${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode /Length ${sizeBytes} >>`,
      image: { uri, sizeBytes },
    },
  ];
}

/**
 * Writes a new PDF with one page for each JPEG. A PDF embeds JPEG data unchanged, so each image is appended
 * by native code and never enters the JavaScript heap, as it would with a JavaScript PDF library.
 */
export async function writeScanPdf(
  localFiles: LocalFiles,
  pageUris: string[],
  relativePath: string,
): Promise<void> {
  const getObjectNumber = (pageIndex: number): number =>
    FIRST_PAGE_OBJECT_NUMBER + pageIndex * OBJECTS_PER_PAGE;
  const pageReferences = pageUris.map((_, index) => `${getObjectNumber(index)} 0 R`);
  const pages = await Promise.all(
    pageUris.map((uri, index) => buildPageObjects(localFiles, uri, getObjectNumber(index))),
  );
  const objects: PdfObject[] = [
    { text: '<< /Type /Catalog /Pages 2 0 R >>' },
    { text: `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length} >>` },
    ...pages.flat(),
  ];

  let offset = 0;
  const appendText = async (text: string): Promise<void> => {
    await localFiles.appendText(text, relativePath);
    offset += text.length;
  };

  await appendText('%PDF-1.4\n');
  let crossReferences = '0000000000 65535 f \n';
  for (const [index, { text, image }] of objects.entries()) {
    crossReferences += `${String(offset).padStart(10, '0')} 00000 n \n`;
    if (image) {
      await appendText(`${index + 1} 0 obj\n${text}\nstream\n`);
      await localFiles.appendFile(image.uri, relativePath);
      offset += image.sizeBytes;
      await appendText('\nendstream\nendobj\n');
    } else {
      await appendText(`${index + 1} 0 obj\n${text}\nendobj\n`);
    }
  }
  const entryCount = objects.length + 1;
  await appendText(
    `xref\n0 ${entryCount}\n${crossReferences}` +
      `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${offset}\n%%EOF\n`,
  );
}
