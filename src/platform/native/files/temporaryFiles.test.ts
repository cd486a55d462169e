import fs from 'node:fs';
import { fakeBlobUtil, removeContainer } from '../../../../tests/support/native/fakeBlobUtil';
import { createTemporaryPath, removeTemporaryFiles } from './temporaryFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../tests/support/native/fakeBlobUtil').fakeBlobUtil,
);

const stalePath = `${fakeBlobUtil.fs.dirs.CacheDir}/temporary/stale.pdf`;
const photoPath = `${fakeBlobUtil.fs.dirs.CacheDir}/rn_image_picker_lib_temp_photo.jpg`;

beforeAll(async () => {
  await fakeBlobUtil.fs.appendFile(stalePath, 'bytes', 'utf8');
  await fakeBlobUtil.fs.appendFile(photoPath, 'jpeg', 'utf8');
});
afterAll(removeContainer);

describe('createTemporaryPath', () => {
  it('removes the files of an earlier process', async () => {
    await createTemporaryPath('bill.pdf');

    expect(fs.existsSync(stalePath)).toBe(false);
  });

  it('keeps the photo that the image picker has just returned', async () => {
    await createTemporaryPath('photo.jpg');

    expect(fs.existsSync(photoPath)).toBe(true);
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

  it('removes a photo that the image picker never returned', async () => {
    fs.writeFileSync(photoPath, 'jpeg');

    await removeTemporaryFiles();

    expect(fs.existsSync(photoPath)).toBe(false);
  });
});
