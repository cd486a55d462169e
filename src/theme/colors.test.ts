import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { TONE_COLORS } from './theme';

const TEXT_COLOR_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'border'],
  ['textSecondary', 'border'],
  ['onPrimary', 'primaryFill'],
  ['onPrimary', 'dangerFill'],
  ['onPrimary', 'gradientEnd'],
  ['brand', 'onPrimary'],
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives text a contrast of at least 4.5:1 in the %s theme', (_name, colors) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
