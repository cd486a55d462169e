import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { getInitials } from '../../utils/names';
import { Icon } from './Icon';

const AVATAR_TONES: readonly Tone[] = ['warning', 'success', 'primary', 'accent'];
const FONT_SIZE_RATIO = 0.35;
const MIN_FONT_SIZE = 11;

interface AvatarProps {
  name: string;
  /** The diameter in points. */
  size?: number;
  /** Defaults to a tone derived from `name`, so that a name has the same color everywhere. */
  tone?: Tone;
  maxInitials?: 1 | 2;
}

function getNameTone(name: string): Tone {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  size = 40,
  tone = getNameTone(name),
  maxInitials = 2,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));
  const initials = getInitials(name, maxInitials);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
      ]}
    >
      {initials ? (
        <Text allowFontScaling={false} style={[styles.initials, { fontSize, color: colors[foreground] }]}>
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontWeight: '600' },
});
