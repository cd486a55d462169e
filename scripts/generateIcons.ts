import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const IOS_ASSET_DIRECTORY = 'ios/Footing/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 96;

function renderSvg(svg: string, sizePixels: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePixels, sizePixels);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateIosIcons(logoSvg: string): Promise<void> {
  // iOS rounds the corners itself, and App Store Connect rejects an alpha channel.
  const squareSvg = logoSvg.replace(/ rx="\d+"/, '');
  await writePng(
    renderSvg(squareSvg, 1024).removeAlpha(),
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderSvg(logoSvg, LAUNCH_LOGO_POINTS * scale),
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
}

async function generateAndroidIcons(logoSvg: string): Promise<void> {
  // A launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
  const foregroundSvg = logoSvg
    .replace(/<rect[^>]*\/>/, '')
    .replace('viewBox="0 0 64 64"', 'viewBox="-16 -16 96 96"');
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const outputDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    await writePng(renderSvg(logoSvg, 48 * scale), `${outputDirectory}/ic_launcher.png`);
    await writePng(renderSvg(foregroundSvg, 108 * scale), `${outputDirectory}/ic_launcher_foreground.png`);
  }
  await writePng(
    renderSvg(logoSvg, LAUNCH_LOGO_POINTS * ANDROID_SCALES.xxxhdpi),
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/launch_logo.png`,
  );
}

async function generateIcons(): Promise<void> {
  const logoSvg = await readFile('assets/logo.svg', 'utf8');
  await generateIosIcons(logoSvg);
  await generateAndroidIcons(logoSvg);
}

void generateIcons();
