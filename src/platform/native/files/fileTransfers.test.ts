import fs from 'node:fs';
import {
  fakeBlobUtil,
  removeContainer,
  setFreeBytes,
  waitForRequest,
  writePickerFile,
} from '../../../../tests/support/native/fakeBlobUtil';
import { STALL_TIMEOUT_MS, cancelDownloads, downloadToPath, uploadRange } from './fileTransfers';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);

const SIGNED_URL = 'https://files.example.com/document';

function uploadDigits(onProgress = () => {}) {
  const uri = writePickerFile('100% paid.pdf', '0123456789');
  return uploadRange({ uri, range: { start: 2, end: 6 }, url: SIGNED_URL, onProgress });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());
afterEach(() => setFreeBytes(Infinity));
afterAll(removeContainer);

describe('uploadRange', () => {
  it('puts only the bytes of the range, from a file', async () => {
    uploadDigits();
    const request = await waitForRequest();

    expect(request).toMatchObject({ method: 'PUT', url: SIGNED_URL });
    expect(fs.readFileSync(request.bodyPath, 'utf8')).toBe('2345');
  });

  it('resolves the status of a refusal', async () => {
    const upload = uploadDigits();

    (await waitForRequest()).respond(403);

    expect(await upload).toEqual({ status: 403 });
  });

  it('reports the sent bytes', async () => {
    const onProgress = jest.fn();
    uploadDigits(onProgress);

    (await waitForRequest()).emitUploadProgress(3, 4);

    expect(onProgress).toHaveBeenCalledWith(3);
  });

  it('removes the slice when the host is unreachable', async () => {
    const upload = uploadDigits();
    const request = await waitForRequest();

    request.fail(new Error('Could not connect to the server.'));

    await expect(upload).rejects.toThrow('Could not connect');
    expect(fs.existsSync(request.bodyPath)).toBe(false);
  });

  it('cancels a stalled transfer', async () => {
    const upload = uploadDigits();
    await waitForRequest();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(upload).rejects.toThrow('canceled');
  });

  it('continues a slow transfer that makes progress', async () => {
    const upload = uploadDigits();
    const request = await waitForRequest();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.emitUploadProgress(1, 4);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.respond(200);

    expect(await upload).toEqual({ status: 200 });
  });

  it('reports a disk that has no space for the slice', async () => {
    const uri = writePickerFile('bill.pdf', '0123456789');
    setFreeBytes(3);

    const upload = uploadRange({ uri, range: { start: 0, end: 4 }, url: SIGNED_URL });

    await expect(upload).rejects.toMatchObject({ code: 'storage-full' });
  });

  it('rejects a slice that the library silently truncates', async () => {
    jest
      .spyOn(fakeBlobUtil.fs, 'slice')
      .mockImplementation(async (_sourcePath, slicePath) => fs.writeFileSync(slicePath, '2'));

    await expect(uploadDigits()).rejects.toThrow('sizeBytes=1, expectedBytes=4');
  });
});

describe('downloadToPath', () => {
  const downloadDirectory = `${fakeBlobUtil.fs.dirs.DocumentDir}/downloads`;

  it('stores the body of a successful response', async () => {
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/stored.pdf`);

    (await waitForRequest()).respond(200, '%PDF', { 'content-length': '4' });
    await download;

    expect(fs.readFileSync(`${downloadDirectory}/stored.pdf`, 'utf8')).toBe('%PDF');
  });

  it('stores nothing for an error response', async () => {
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/refused.pdf`);

    (await waitForRequest()).respond(403, '<Error/>');

    expect(await download).toEqual({ status: 403 });
    expect(fs.existsSync(`${downloadDirectory}/refused.pdf`)).toBe(false);
  });

  it('reports a disk that the partial body has filled', async () => {
    setFreeBytes(2_000_000);
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/large.pdf`);

    (await waitForRequest()).respond(200, Buffer.alloc(3_000_000), { 'Content-Length': '3000000' });

    await expect(download).rejects.toMatchObject({ code: 'storage-full' });
  });

  it('does not report a lost connection as a full disk', async () => {
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/interrupted.pdf`);

    (await waitForRequest()).fail(new Error('Download interrupted.'));

    await expect(download).rejects.toThrow('Download interrupted.');
  });

  it('stores nothing of a body that the library silently truncates', async () => {
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/truncated.pdf`);

    (await waitForRequest()).respond(200, '%P', { 'Content-Length': '4' });

    await expect(download).rejects.toThrow('sizeBytes=2, expectedBytes=4');
    expect(fs.existsSync(`${downloadDirectory}/truncated.pdf`)).toBe(false);
  });

  it('continues a slow transfer that makes progress', async () => {
    const download = downloadToPath(SIGNED_URL, `${downloadDirectory}/slow.pdf`);
    const request = await waitForRequest();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.emitDownloadProgress(1, 4);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    request.respond(200, '%PDF');

    expect(await download).toEqual({ status: 200 });
  });
});

describe('cancelDownloads', () => {
  const targetPath = `${fakeBlobUtil.fs.dirs.DocumentDir}/canceled/bill.pdf`;

  afterEach(() => fs.rmSync(targetPath, { force: true }));

  it('stores nothing of a response that arrives afterwards', async () => {
    const download = downloadToPath(SIGNED_URL, targetPath).catch(() => {});
    const request = await waitForRequest();

    await cancelDownloads();
    request.respond(200, '%PDF');
    await download;

    expect(fs.existsSync(targetPath)).toBe(false);
  });

  it('rejects a download that has not sent its request yet', async () => {
    const download = downloadToPath(SIGNED_URL, targetPath);

    cancelDownloads();

    await expect(download).rejects.toThrow('was canceled');
  });

  it('waits for a download that is storing its file', async () => {
    downloadToPath(SIGNED_URL, targetPath);
    (await waitForRequest()).respond(200, '%PDF');

    await cancelDownloads();

    expect(fs.existsSync(targetPath)).toBe(true);
  });
});
