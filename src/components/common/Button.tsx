import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export type ButtonVariant =
  'primary' | 'soft' | 'plain' | 'danger' | 'dangerSoft' | 'dangerPlain' | 'onGradient';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primaryFill' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onPrimary', background: 'dangerFill' },
  dangerSoft: { foreground: 'danger', background: 'dangerSoft' },
  dangerPlain: { foreground: 'danger' },
  onGradient: { foreground: 'brand', background: 'onPrimary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  const iconSize = isSmall ? 16 : 18;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isSmall ? spacing.xs : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.plain,
        variant === 'onGradient' && !isSmall && styles.onGradient,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && !isLoading && <Icon icon={trailingIcon} size={iconSize} color={foreground} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ layout, radius, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, gap: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: radius.control },
  small: { minHeight: 36, gap: 6, paddingHorizontal: spacing.md, borderRadius: radius.small },
  plain: { paddingHorizontal: 0 },
  onGradient: { minHeight: layout.touchTarget },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
