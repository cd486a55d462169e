import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import {
  fakeBlobUtil,
  removeContainer,
  setFreeBytes,
  writePickerFile,
} from '../../../../tests/support/native/fakeBlobUtil';
import { sharing } from './sharing';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function sharePdf(fileName) {
  await sharing.shareFile({
    uri: writePickerFile('document-id', '%PDF'),
    fileName,
    mimeType: 'application/pdf',
  });
  return Share.open.mock.lastCall[0];
}

afterEach(() => setFreeBytes(Infinity));
afterAll(removeContainer);

describe('sharing', () => {
  it("shares the bytes under the document's file name", async () => {
    const { url } = await sharePdf('100% paid.pdf');

    expect(url).toMatch(/\/100%25%20paid\.pdf$/);
    expect(fs.readFileSync(fileURLToPath(url), 'utf8')).toBe('%PDF');
  });

  it("shares from the directory that Android's FileProvider exposes", async () => {
    const { url } = await sharePdf('bill.pdf');

    expect(fileURLToPath(url)).toContain(`${fakeBlobUtil.fs.dirs.CacheDir}/temporary/`);
  });

  it('reports a disk that has no space for the copy', async () => {
    const uri = writePickerFile('document-id', '%PDF');
    setFreeBytes(0);

    const share = sharing.shareFile({ uri, fileName: 'bill.pdf', mimeType: 'application/pdf' });

    await expect(share).rejects.toMatchObject({ code: 'storage-full' });
  });

  it('does not treat a cancellation as a failure', async () => {
    expect(await sharePdf('bill.pdf')).toMatchObject({ failOnCancel: false });
  });
});
