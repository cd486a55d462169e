import { mkdir } from 'node:fs/promises';
import { escapeUTF8 } from 'entities/escape';
import sharp from 'sharp';
import { groupByKey, splitIntoChunks } from '@footing/domain/arrays';
import { getOutputPath } from '../projectPaths';
import type { Screenshot } from './runScene';
import type { Variant } from './variants';

const SCREENSHOTS_PER_SHEET = 5;
const GAP = 20;
const CAPTION_HEIGHT = 44;
const CORNER_RADIUS = 24;
const BACKGROUND_COLOR = '#cfd7e6';

async function drawSheet(screenshots: Screenshot[], variant: Variant, outputPath: string): Promise<void> {
  const { width, height } = variant.viewport;
  const size = { width: GAP + screenshots.length * (width + GAP), height: GAP + height + CAPTION_HEIGHT };
  const images = await Promise.all(
    screenshots.map(async ({ name, path }, index) => ({
      input: await sharp(path).resize(width, height).toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
      caption: escapeUTF8(name),
    })),
  );
  const cutouts = images.map(
    ({ left, top }) =>
      `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${CORNER_RADIUS}"/>`,
  );
  const captions = images.map(
    ({ left, caption }) => `<text x="${left + width / 2}" y="${size.height - 16}">${caption}</text>`,
  );
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <mask id="cutouts"><rect width="100%" height="100%" fill="white"/>${cutouts.join('')}</mask>
    <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}" mask="url(#cutouts)"/>
    <g font-family="Inter, sans-serif" font-size="15" font-weight="600" text-anchor="middle">${captions.join('')}</g>
  </svg>`;

  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite([...images, { input: Buffer.from(overlay) }])
    .toFile(outputPath);
}

/** Lays out each area's screenshots of each variant side by side. Returns the paths of the sheets. */
export async function writeContactSheets(screenshots: Screenshot[]): Promise<string[]> {
  await mkdir(getOutputPath('screenshots', 'sheets'), { recursive: true });
  const sheetPaths: string[] = [];
  for (const [area, areaScreenshots] of groupByKey(screenshots, screenshot => screenshot.area)) {
    for (const [variant, group] of groupByKey(areaScreenshots, screenshot => screenshot.variant)) {
      for (const [index, chunk] of splitIntoChunks(group, SCREENSHOTS_PER_SHEET).entries()) {
        const sheetPath = getOutputPath('screenshots', 'sheets', `${area}-${variant.name}-${index + 1}.png`);
        await drawSheet(chunk, variant, sheetPath);
        sheetPaths.push(sheetPath);
      }
    }
  }
  return sheetPaths;
}
