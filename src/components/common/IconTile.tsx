import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

const ICON_SIZES = { small: 16, regular: 20, large: 32 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** 32, 40 or 64 points. */
  size?: keyof typeof ICON_SIZES;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'regular',
  isRound = false,
}: IconTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={[styles.tile, styles[size], isRound && styles.round, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: radius.small },
  regular: { width: 40, height: 40, borderRadius: radius.control },
  large: { width: 64, height: 64, borderRadius: radius.hero },
  round: { borderRadius: radius.pill },
}));
