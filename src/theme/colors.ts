/** The gradient card and the logo look the same in both appearances. */
const BRAND_COLORS = {
  gradientStart: '#143F8A',
  gradientEnd: '#1667D1',
  /** A recessed tile on the gradient. */
  gradientTile: 'rgba(8, 28, 72, 0.32)',
  /** Text and icons on a white control on the gradient. */
  brand: '#1B56B3',
  brandTint: '#A9CBFF',
  onPrimary: '#FFFFFF',
  dangerFill: '#D12F24',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F5F7FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF2F8',
  border: '#E4E9F2',
  borderStrong: '#8691A6',
  text: '#101828',
  textSecondary: '#556074',
  primary: '#1B56B3',
  primaryFill: '#1B56B3',
  primarySoft: '#E8F0FD',
  success: '#13763A',
  successSoft: '#E7F7ED',
  warning: '#985205',
  warningSoft: '#FFF3DE',
  danger: '#BE251C',
  dangerSoft: '#FDEDEB',
  accent: '#6440C8',
  accentSoft: '#F1EDFD',
  scrim: 'rgba(11, 17, 32, 0.46)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#0B1120',
  surface: '#151D30',
  surfaceMuted: '#1E2840',
  border: '#26314A',
  borderStrong: '#66759A',
  text: '#F2F5FA',
  textSecondary: '#A0ADC4',
  primary: '#8AB6FF',
  primaryFill: '#2C67D2',
  primarySoft: '#192B4F',
  success: '#6FD89A',
  successSoft: '#123024',
  warning: '#F5BC62',
  warningSoft: '#372A12',
  danger: '#FF9A90',
  dangerSoft: '#3E1C1F',
  accent: '#BBA5FF',
  accentSoft: '#29224C',
  scrim: 'rgba(0, 0, 0, 0.64)',
};
