import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { MAX_FILE_SIZE_BYTES } from '@footing/domain/limits';
import { generateId } from '../../../dev/fixtures/builders';
import { generatePdfBytes } from '../../../dev/fixtures/fileContents';
import { DiskLocalFiles } from '../../../dev/standIns/DiskLocalFiles';
import { findFirstScanImage } from '../../../functions/src/documents/findFirstScanImage';
import { DiskFullError } from '../../platform/DiskFullError';
import { getLocalFilePath } from './localPaths';
import { stageFiles, stageScanPdf } from './stageFiles';

const userId = 'user-1';
let directory, localFiles, userFiles;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'footing-staging-'));
  localFiles = new DiskLocalFiles(join(directory, 'app'));
  userFiles = { localFiles, userId };
});

afterEach(() => rm(directory, { recursive: true }));

async function createPickedFile(fileName, content = generatePdfBytes(100)) {
  const path = join(directory, generateId());
  await writeFile(path, content);
  return { uri: pathToFileURL(path).href, fileName, sizeBytes: content.length };
}

async function stageFile(fileName, content) {
  const { files } = await stageFiles(userFiles, [await createPickedFile(fileName, content)], 1);
  return files[0];
}

function readStagedFile(file) {
  return localFiles.readContent(localFiles.getUri(getLocalFilePath(userId, file)));
}

function summarizeResult({ files, refusals }) {
  return [
    ...files.map(file => file.fileName),
    ...refusals.map(({ file, error }) => `${file.fileName}: ${error.code}`),
  ];
}

describe('stageFiles', () => {
  it('keeps the acceptable files of a mixed pick', async () => {
    const pickedFiles = [
      { uri: 'content://provider/unreadable', fileName: 'large.pdf', sizeBytes: MAX_FILE_SIZE_BYTES + 1 },
      await createPickedFile('bill.pdf'),
      await createPickedFile('empty.pdf', Buffer.alloc(0)),
      await createPickedFile('notes.txt', Buffer.from('Hello')),
      { uri: 'file:///missing', fileName: 'gone.pdf', sizeBytes: 5 },
    ];

    expect(summarizeResult(await stageFiles(userFiles, pickedFiles, 10))).toEqual([
      'bill.pdf',
      'large.pdf: file-too-large',
      'empty.pdf: file-empty',
      'notes.txt: file-type-not-allowed',
      'gone.pdf: file-unreadable',
    ]);
  });

  it('refuses only the file that the picker could not copy', async () => {
    const pickedFiles = [
      { uri: 'content://provider/remote', fileName: 'remote.pdf', sizeBytes: 0, copyError: 'ETIMEDOUT' },
      await createPickedFile('bill.pdf'),
    ];

    expect(summarizeResult(await stageFiles(userFiles, pickedFiles, 10))).toEqual([
      'bill.pdf',
      'remote.pdf: file-unreadable',
    ]);
  });

  it('accepts a file of exactly 25 MB', async () => {
    expect((await stageFile('full.pdf', generatePdfBytes(MAX_FILE_SIZE_BYTES))).sizeBytes).toBe(26_214_400);
  });

  it('counts only accepted files toward the limit', async () => {
    const pickedFiles = [
      await createPickedFile('empty.pdf', Buffer.alloc(0)),
      await createPickedFile('a.pdf'),
      await createPickedFile('b.pdf'),
    ];

    expect(summarizeResult(await stageFiles(userFiles, pickedFiles, 1))).toEqual([
      'a.pdf',
      'empty.pdf: file-empty',
      'b.pdf: file-count-exceeded',
    ]);
  });

  it('takes the type of HEIC bytes named .jpg from the file signature', async () => {
    const file = await stageFile('IMG_0001.jpg', await readFile('dev/fixtures/sidewaysPhoto.heic'));

    expect(file).toMatchObject({ fileName: 'IMG_0001.heic', mimeType: 'image/heic' });
  });

  it('accepts a CSV that Android reports as text/comma-separated-values', async () => {
    const pickedFile = await createPickedFile('export.csv', Buffer.from('a,b\n1,2\n'));

    const { files } = await stageFiles(
      userFiles,
      [{ ...pickedFile, type: 'text/comma-separated-values' }],
      1,
    );

    expect(files).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it("keeps a copy that outlives the picker's temporary file", async () => {
    const content = generatePdfBytes(100);
    const pickedFile = await createPickedFile('bill.pdf', content);
    const { files } = await stageFiles(userFiles, [pickedFile], 1);

    await rm(fileURLToPath(pickedFile.uri));

    expect((await readStagedFile(files[0])).equals(content)).toBe(true);
  });

  it('reports a full phone', async () => {
    localFiles.isFull = true;

    expect(summarizeResult(await stageFiles(userFiles, [await createPickedFile('a.pdf')], 1))).toEqual([
      'a.pdf: storage-full',
    ]);
  });

  it("reports a phone that was too full for the picker's copy", async () => {
    const pickedFile = { fileName: 'a.pdf', sizeBytes: 4, copyError: new DiskFullError('No space is left') };

    expect(summarizeResult(await stageFiles(userFiles, [pickedFile], 1))).toEqual(['a.pdf: storage-full']);
  });

  it('reports a phone that is too full to read the file signature', async () => {
    const pickedFile = await createPickedFile('a.pdf');
    jest.spyOn(localFiles, 'readBytes').mockRejectedValueOnce(new DiskFullError('No space is left'));

    expect(summarizeResult(await stageFiles(userFiles, [pickedFile], 1))).toEqual(['a.pdf: storage-full']);
  });
});

describe('stageScanPdf', () => {
  async function stageScan({ orientation = 1, paddingBytes = 0 } = {}) {
    const noise = { type: 'gaussian', mean: 128, sigma: 40 };
    const image = sharp({ create: { width: 400, height: 200, channels: 3, noise } });
    const content = await image.withMetadata({ orientation }).jpeg().toBuffer();
    return stageFile('Scan.jpg', Buffer.concat([content, Buffer.alloc(paddingBytes)]));
  }

  it('gives each scan a page in its upright shape', async () => {
    const file = await stageScanPdf(
      userFiles,
      [await stageScan(), await stageScan({ orientation: 6 })],
      'Scan.jpg',
    );

    const pdf = await PDFDocument.load((await readStagedFile(file)).toString('base64'));
    expect(file.fileName).toBe('Scan.pdf');
    expect(pdf.getPages().map(page => page.getSize())).toEqual([
      { width: 612, height: 306 },
      { width: 612, height: 1224 },
    ]);
  });

  it('embeds the first scan unchanged, where the server finds it for the thumbnail', async () => {
    const scan = await stageScan();

    const file = await stageScanPdf(userFiles, [scan, await stageScan()], 'Scan.jpg');

    expect(findFirstScanImage(await readStagedFile(file)).equals(await readStagedFile(scan))).toBe(true);
  });

  it('writes a cross-reference table that points at every object', async () => {
    const file = await stageScanPdf(userFiles, [await stageScan(), await stageScan()], 'Scan.jpg');

    const text = (await readStagedFile(file)).toString('latin1');
    const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
    const headers = [...table.matchAll(/(\d{10}) 00000 n/g)].map(([, offset]) =>
      text.substr(Number(offset), 7),
    );
    expect(table).toMatch(/^xref\n0 9\n/);
    expect(headers).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map(objectNumber => `${objectNumber} 0 obj`));
  });

  it('reads only headers into the JavaScript heap', async () => {
    const pages = [await stageScan(), await stageScan()];
    const readBytes = jest.spyOn(localFiles, 'readBytes');

    await stageScanPdf(userFiles, pages, 'Scan.jpg');

    expect(readBytes.mock.calls.reduce((total, [, { start, end }]) => total + end - start, 0)).toBeLessThan(
      1024,
    );
  });

  it('refuses a PDF over the size limit', async () => {
    const largeScan = await stageScan({ paddingBytes: MAX_FILE_SIZE_BYTES / 2 });

    await expect(stageScanPdf(userFiles, [largeScan, largeScan], 'Scan.jpg')).rejects.toMatchObject({
      code: 'file-too-large',
    });
  });

  it('refuses a truncated JPEG', async () => {
    const truncatedScan = await stageFile('Scan.jpg', Buffer.from('ffd8ffe000104a46494600010100', 'hex'));

    await expect(stageScanPdf(userFiles, [truncatedScan], 'Scan.jpg')).rejects.toMatchObject({
      code: 'file-unreadable',
    });
  });
});
