import fs from 'node:fs';
import { fakeBlobUtil, removeContainer } from '../../../../tests/support/native/fakeBlobUtil';
import { createTemporaryPath, removeTemporaryFiles } from './temporaryFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);

const stalePath = `${fakeBlobUtil.fs.dirs.CacheDir}/temporary/stale.pdf`;

beforeAll(() => fakeBlobUtil.fs.appendFile(stalePath, 'bytes', 'utf8'));
afterAll(removeContainer);

describe('createTemporaryPath', () => {
  it('removes the files of an earlier process', async () => {
    await createTemporaryPath('bill.pdf');

    expect(fs.existsSync(stalePath)).toBe(false);
  });

  it('keeps the files of this process', async () => {
    const firstPath = await createTemporaryPath('bill.pdf');
    fs.writeFileSync(firstPath, 'bytes');

    await createTemporaryPath('bill.pdf');

    expect(fs.existsSync(firstPath)).toBe(true);
  });
});

describe('removeTemporaryFiles', () => {
  it('removes the files of this process', async () => {
    const path = await createTemporaryPath('bill.pdf');
    fs.writeFileSync(path, 'bytes');

    await removeTemporaryFiles();

    expect(fs.existsSync(path)).toBe(false);
  });
});
