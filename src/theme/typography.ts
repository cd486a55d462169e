import type { TextStyle } from 'react-native';

/** No variant names a font family, so text uses the system font. */
export const TYPOGRAPHY = {
  amount: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: -0.1 },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: -0.1 },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: -0.1 },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
