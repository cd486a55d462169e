import type { Sharp } from 'sharp';

const THUMBNAIL_SIZE_PIXELS = 320;
const MAX_HEIC_PIXEL_COUNT = 50_000_000;

/** sharp's prebuilt binaries have no HEVC decoder. libheif applies the file's rotation itself. */
async function openHeicImage(content: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: content });
  try {
    const [image] = images;
    const pixelCount = image.width * image.height;
    if (pixelCount > MAX_HEIC_PIXEL_COUNT) {
      throw new Error(`pixelCount=${pixelCount} exceeds MAX_HEIC_PIXEL_COUNT=${MAX_HEIC_PIXEL_COUNT}`);
    }
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Returns a small upright JPEG. sharp writes no metadata by default, so location data is left out. */
export async function createThumbnail(content: Buffer, mimeType: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const image =
    mimeType === 'image/heic'
      ? await openHeicImage(content)
      : sharp(content, { failOn: 'error' }).autoOrient();
  return image
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer();
}
