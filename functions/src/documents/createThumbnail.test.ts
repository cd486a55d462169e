import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createThumbnail } from './createThumbnail';

/** Stored 1280×640, red on the left and blue on the right, with a quarter turn clockwise and a position. */
function drawSidewaysJpeg() {
  return sharp({ create: { width: 640, height: 640, channels: 3, background: 'red' } })
    .extend({ right: 640, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function isTopRightRed(image) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const [red, , blue] = data.subarray((info.width - 1) * info.channels);
  return red > 200 && blue < 50;
}

describe('createThumbnail', () => {
  it('scales a photo down to 320 pixels', async () => {
    const thumbnail = await createThumbnail(await drawSidewaysJpeg(), 'image/jpeg');

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 160, height: 320 });
  });

  describe.each([
    ['image/jpeg', drawSidewaysJpeg],
    ['image/heic', () => readFileSync('dev/fixtures/sidewaysPhoto.heic')],
  ])('of %s', (mimeType, getContent) => {
    it('is upright', async () => {
      expect(await isTopRightRed(await createThumbnail(await getContent(), mimeType))).toBe(true);
    });

    it('has no EXIF data', async () => {
      const thumbnail = await createThumbnail(await getContent(), mimeType);

      expect((await sharp(thumbnail).metadata()).exif).toBeUndefined();
    });
  });
});
