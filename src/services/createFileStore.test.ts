import { DiskFullError } from '../platform/DiskFullError';
import { callFunction } from './callFunction';
import { createFileStore } from './createFileStore';

jest.mock('./callFunction', () => ({ callFunction: jest.fn() }));

const TARGETS = [
  { url: 'https://store.test/part-2?X-Amz-Signature=secret', start: 5, end: 10 },
  { url: 'https://store.test/part-3?X-Amz-Signature=secret', start: 10, end: 12 },
];

const uploadRange = jest.fn();
const onProgress = jest.fn();
const fileStore = createFileStore({ localFiles: { uploadRange } });

function uploadFile() {
  return fileStore.upload('file:///bill.pdf', 'key', onProgress);
}

function listCalledNames() {
  return callFunction.mock.calls.map(([, name]) => name);
}

beforeEach(() => {
  jest.resetAllMocks();
  callFunction.mockResolvedValue({ sizeBytes: 12, targets: TARGETS });
  uploadRange.mockResolvedValue({ status: 200 });
});

describe('the production FileStore', () => {
  it('counts the parts that the store already has as progress', async () => {
    await uploadFile();

    expect(onProgress.mock.calls.map(([sentBytes]) => sentBytes)).toEqual([5, 10, 12]);
  });

  it('asks for new targets when one has expired', async () => {
    uploadRange.mockResolvedValueOnce({ status: 403 });

    await uploadFile();

    expect(listCalledNames()).toEqual(['getUploadTargets', 'getUploadTargets', 'completeUpload']);
  });

  it.each([
    [403, 'upload-refused'],
    [413, 'upload-refused'],
    [302, 'server-unavailable'],
    [429, 'server-unavailable'],
    [503, 'server-unavailable'],
  ])('reports a lasting status %i as %s', async (status, code) => {
    uploadRange.mockResolvedValue({ status });

    await expect(uploadFile()).rejects.toMatchObject({ code });
  });

  it('reports an unreachable store as transient, without the signed URL', async () => {
    uploadRange.mockRejectedValue(new Error(`Cannot reach ${TARGETS[0].url}`));

    await expect(uploadFile()).rejects.toMatchObject({
      code: 'server-unavailable',
      message: expect.not.stringContaining('secret'),
    });
  });

  it('reports a full disk', async () => {
    uploadRange.mockRejectedValue(new DiskFullError('No space is left for the slice'));

    await expect(uploadFile()).rejects.toMatchObject({ code: 'storage-full' });
  });

  it('resumes an interrupted upload by its key', async () => {
    uploadRange.mockRejectedValueOnce(new Error('Connection reset'));
    await expect(uploadFile()).rejects.toThrow();

    await fileStore.resume('key');

    expect(listCalledNames().at(-1)).toBe('completeUpload');
  });
});
