import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from './colors';
import { TYPOGRAPHY } from './typography';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
};

const METRICS = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { small: 10, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 },
  layout: {
    screenPadding: 16,
    cardPadding: 14,
    touchTarget: 44,
    /** Lets the end of a list scroll clear of the tab bar's raised button. */
    scrollEndPadding: 40,
  },
  durationMs: { fast: 180, normal: 240 },
  typography: TYPOGRAPHY,
} as const;

export type Theme = typeof METRICS & {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'control' | 'raised' | 'overlay' | 'focus', string>;
};

export const LIGHT_THEME: Theme = {
  ...METRICS,
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 6px rgba(16, 24, 40, 0.04)',
    control: '0 1px 3px rgba(16, 24, 40, 0.16)',
    raised: '0 6px 16px rgba(27, 86, 179, 0.24)',
    overlay: '0 8px 24px rgba(16, 24, 40, 0.16)',
    focus: `0 0 0 3px ${LIGHT_COLORS.primarySoft}`,
  },
};

export const DARK_THEME: Theme = {
  ...METRICS,
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.12)',
    control: '0 1px 3px rgba(0, 0, 0, 0.4)',
    raised: '0 6px 16px rgba(27, 86, 179, 0.24)',
    overlay: '0 8px 24px rgba(0, 0, 0, 0.5)',
    focus: `0 0 0 3px ${DARK_COLORS.primarySoft}`,
  },
};
