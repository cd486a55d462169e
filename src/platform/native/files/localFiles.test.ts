import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import {
  fakeBlobUtil,
  removeContainer,
  setFreeBytes,
  writePickerFile,
} from '../../../../tests/support/native/fakeBlobUtil';
import { localFiles } from './localFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);

const readText = relativePath => fs.readFileSync(fileURLToPath(localFiles.getUri(relativePath)), 'utf8');

afterEach(() => jest.restoreAllMocks());
afterEach(() => setFreeBytes(Infinity));
afterAll(removeContainer);

describe('localFiles', () => {
  it('keeps files in a directory that the system does not purge', () => {
    const expectedRoot = Platform.select({ ios: 'Library/Application%20Support', android: 'files' });

    expect(localFiles.getUri('user/bill.pdf')).toContain(`/${expectedRoot}/footing/user/bill.pdf`);
  });

  it.each(['March bill.pdf', '100% paid.pdf', 'a%20b #1?.pdf', 'reçu.pdf'])(
    'copies a file named %s',
    async fileName => {
      await localFiles.copyFile(writePickerFile(fileName, 'bytes'), `copies/new/${fileName}`);

      expect(readText(`copies/new/${fileName}`)).toBe('bytes');
    },
  );

  it('replaces an existing file on copy', async () => {
    await localFiles.appendText('old', 'replaced.txt');

    await localFiles.copyFile(writePickerFile('new.txt', 'new'), 'replaced.txt');

    expect(readText('replaced.txt')).toBe('new');
  });

  it('leaves no partial file when a copy fails', async () => {
    jest.spyOn(fakeBlobUtil.fs, 'cp').mockImplementation(async (_sourcePath, targetPath) => {
      fs.writeFileSync(targetPath, 'by');
      throw new Error('ENOSPC');
    });

    await expect(localFiles.copyFile(writePickerFile('bill.pdf', 'bytes'), 'partial.pdf')).rejects.toThrow(
      'ENOSPC',
    );

    expect(await localFiles.hasFile('partial.pdf')).toBe(false);
  });

  it('appends text and files in order', async () => {
    await localFiles.appendText('head ', 'scans/scan.pdf');
    await localFiles.appendFile(writePickerFile('page 1.jpg', 'image'), 'scans/scan.pdf');

    expect(readText('scans/scan.pdf')).toBe('head image');
  });

  it('rejects an append that the library silently truncates', async () => {
    await localFiles.appendText('head ', 'truncated.pdf');
    jest.spyOn(fakeBlobUtil.fs, 'appendFile').mockResolvedValue(5);

    await expect(
      localFiles.appendFile(writePickerFile('page.jpg', 'image'), 'truncated.pdf'),
    ).rejects.toThrow('sizeBytes=5, expectedBytes=10');
  });

  it.each([
    ['copyFile', uri => localFiles.copyFile(uri, 'full/copy.pdf')],
    ['appendFile', uri => localFiles.appendFile(uri, 'full/scan.pdf')],
    ['appendText', () => localFiles.appendText('text', 'full/export.csv')],
    ['readBytes', uri => localFiles.readBytes(uri, { start: 0, end: 4 })],
  ])('reports a full disk in %s', async (_methodName, callMethod) => {
    const uri = writePickerFile('bill.pdf', '%PDF');
    setFreeBytes(0);

    await expect(callMethod(uri)).rejects.toMatchObject({ code: 'storage-full' });
  });

  it('reads no bytes into JavaScript to copy, append or hash', async () => {
    const readFile = jest.spyOn(fakeBlobUtil.fs, 'readFile');
    const uri = writePickerFile('bill.pdf', 'bytes');

    await localFiles.copyFile(uri, 'unread.pdf');
    await localFiles.appendFile(uri, 'unread.pdf');
    await localFiles.computeSha256(uri);

    expect(readFile).not.toHaveBeenCalled();
  });

  it('reads a range that extends past the end of the file', async () => {
    const uri = writePickerFile('photo.jpg', Buffer.from([0x00, 0xff, 0xd8]));

    expect(Array.from(await localFiles.readBytes(uri, { start: 1, end: 16 }))).toEqual([0xff, 0xd8]);
  });

  it('computes the SHA-256 digest', async () => {
    expect(await localFiles.computeSha256(writePickerFile('50% off.txt', 'abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('lists the entries of a directory', async () => {
    await localFiles.appendText('', 'listed/bill.pdf');

    expect(await localFiles.listDirectory('listed')).toEqual(['bill.pdf']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await localFiles.listDirectory('missing')).toEqual([]);
  });

  it('removes a directory tree', async () => {
    await localFiles.appendText('', 'removed/nested/bill.pdf');

    await localFiles.removePath('removed');

    expect(await localFiles.hasFile('removed/nested/bill.pdf')).toBe(false);
  });

  it('accepts the removal of a missing path', async () => {
    await expect(localFiles.removePath('missing')).resolves.toBeUndefined();
  });

  it('rejects a content URI', async () => {
    await expect(localFiles.getSizeBytes('content://downloads/7')).rejects.toThrow(
      'uri=content://downloads/7 is not a file URI',
    );
  });
});
