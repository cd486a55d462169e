import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const ICON_COLORS = { plain: 'textSecondary', soft: 'primary', primary: 'onPrimary' } as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  iconSize = 20,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, layout, radius }) => ({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  soft: { backgroundColor: colors.primarySoft },
  primary: { backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.45 },
}));
