import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import {
  fakeBlobUtil,
  removeContainer,
  setFreeBytes,
  writePickerFile,
} from '../../../../tests/support/native/fakeBlobUtil';
import { pickers } from './pickers';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';

const readText = ({ uri }) => fs.readFileSync(fileURLToPath(uri), 'utf8');

function mockLocalCopy(content) {
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', sourceUri: CONTENT_URI, localUri: writePickerFile('file', content) },
  ]);
}

afterEach(() => jest.resetAllMocks());
afterEach(() => setFreeBytes(Infinity));
afterAll(removeContainer);

describe('capturePhoto', () => {
  it('returns the captured photo', async () => {
    launchCamera.mockResolvedValue({
      assets: [{ uri: writePickerFile('photo.jpg', 'jpeg'), fileName: 'photo.jpg' }],
    });

    const [photo] = await pickers.capturePhoto();

    expect(photo).toMatchObject({ fileName: 'photo.jpg', sizeBytes: 4 });
    expect(readText(photo)).toBe('jpeg');
  });

  it('asks the library to scale and compress the photo', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    await pickers.capturePhoto();

    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2400, maxHeight: 2400, quality: 0.7 }),
    );
  });

  it('returns nothing when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await pickers.capturePhoto()).toEqual([]);
  });

  it('reports a full disk instead of opening the camera', async () => {
    setFreeBytes(0);

    await expect(pickers.capturePhoto()).rejects.toMatchObject({ code: 'storage-full' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('rejects when the library resolves an error code', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(pickers.capturePhoto()).rejects.toThrow('errorCode=camera_unavailable');
  });
});

describe('pickPhotos', () => {
  it('passes the selection limit to the system picker', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await pickers.pickPhotos(7);

    expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 7 }));
  });

  it("leaves no copy in the library's directory", async () => {
    const uri = writePickerFile('my photo.jpg', 'jpeg');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri, fileName: 'my photo.jpg' }] });

    await pickers.pickPhotos(1);

    expect(fs.existsSync(fileURLToPath(uri))).toBe(false);
  });

  it('removes the copy of the original that the library does not report', async () => {
    const originalPath = `${fakeBlobUtil.fs.dirs.CacheDir}/rn_image_picker_lib_temp_original.jpg`;
    await fakeBlobUtil.fs.appendFile(originalPath, 'jpeg with location', 'utf8');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: writePickerFile('photo.jpg', 'jpeg') }] });

    await pickers.pickPhotos(1);

    expect(fs.existsSync(originalPath)).toBe(false);
  });

  it('reports a photo that the library did not write and keeps the others', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        { uri: 'file:///missing/cloud.jpg', fileName: 'cloud.jpg' },
        { uri: writePickerFile('photo.jpg', 'jpeg'), fileName: 'photo.jpg' },
      ],
    });

    const [failedPhoto, copiedPhoto] = await pickers.pickPhotos(2);

    expect(failedPhoto).toMatchObject({ fileName: 'cloud.jpg', copyError: expect.anything() });
    expect(readText(copiedPhoto)).toBe('jpeg');
  });
});

describe('pickFiles', () => {
  it('restricts no file type', async () => {
    pick.mockResolvedValue([]);

    await pickers.pickFiles({ allowMultiple: true });

    expect(pick).toHaveBeenCalledWith({ mode: 'import', allowMultiSelection: true });
  });

  it.each(['100% paid.pdf', 'Bill 3/14.pdf'])('copies a content URI named %s to a file URI', async name => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name, size: 4 }]);
    mockLocalCopy('%PDF');

    const [file] = await pickers.pickFiles({ allowMultiple: false });

    expect(file.fileName).toBe(name);
    expect(readText(file)).toBe('%PDF');
  });

  it('keeps two files with the same name apart', async () => {
    const document = { uri: CONTENT_URI, name: 'bill.pdf', size: 3 };
    pick.mockResolvedValue([document, document]);
    mockLocalCopy('one');
    mockLocalCopy('two');

    expect((await pickers.pickFiles({ allowMultiple: true })).map(readText)).toEqual(['one', 'two']);
  });

  it('measures a file whose provider reports no size', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'bill.pdf', size: null }]);
    mockLocalCopy('%PDF');

    expect(await pickers.pickFiles({ allowMultiple: false })).toMatchObject([{ sizeBytes: 4 }]);
  });

  it('reports an oversized file without copying it', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'video.mp4', size: 2_000_000_000 }]);

    expect(await pickers.pickFiles({ allowMultiple: false })).toMatchObject([{ sizeBytes: 2_000_000_000 }]);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('reports an empty file that Android cannot copy', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'empty.csv', size: 0 }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied to the destination file' },
    ]);

    expect(await pickers.pickFiles({ allowMultiple: false })).toMatchObject([{ sizeBytes: 0 }]);
  });

  it('reports a full disk as the cause of a failed copy', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, name: 'bill.pdf', size: 4 }]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed' }]);
    setFreeBytes(0);

    const [file] = await pickers.pickFiles({ allowMultiple: false });

    expect(file.copyError).toMatchObject({ code: 'storage-full' });
  });

  it('reports a failed copy and keeps the other files', async () => {
    pick.mockResolvedValue([
      { uri: CONTENT_URI, name: 'remote.pdf', size: 4 },
      { uri: CONTENT_URI, name: 'bill.pdf', size: 4 },
    ]);
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);
    mockLocalCopy('%PDF');

    const [failedFile, copiedFile] = await pickers.pickFiles({ allowMultiple: true });

    expect(failedFile).toMatchObject({
      fileName: 'remote.pdf',
      copyError: { message: expect.stringContaining('ENOSPC') },
    });
    expect(readText(copiedFile)).toBe('%PDF');
  });

  it('returns nothing when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickFiles({ allowMultiple: false })).toEqual([]);
  });

  it('rejects on any other error code', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickers.pickFiles({ allowMultiple: false })).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
