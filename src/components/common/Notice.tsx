import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles } from '../../theme/createStyles';
import { TONE_COLORS, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import type { LabeledAction } from './types';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
  accent: Info,
  neutral: Info,
};

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  /** Follows the title on its line, in regular weight. */
  titleDetail?: string;
  text?: string;
  /** A text button at the end of the banner. */
  action?: LabeledAction;
  /** Makes the message a button, with a chevron. */
  onPress?: () => void;
  /** Controls under the message. */
  children?: ReactNode;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A tinted banner that screen readers announce when it appears. */
export function Notice({
  tone,
  icon = TONE_ICONS[tone],
  title,
  titleDetail,
  text,
  action,
  onPress,
  children,
  maxFontSizeMultiplier,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier };
  useAnnouncement([title, text].filter(Boolean).join('\n'));

  const message = (
    <>
      <View style={[styles.iconAndText, onPress && styles.centered]}>
        <Icon icon={icon} size={18} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <AppText {...textProps} variant="caption">
              <AppText {...textProps} variant="captionStrong">
                {title}
              </AppText>
              {titleDetail ? ` · ${titleDetail}` : null}
            </AppText>
          ) : null}
          {text ? (
            <AppText {...textProps} variant="caption">
              {text}
            </AppText>
          ) : null}
        </View>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </>
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View style={styles.row}>
        {onPress ? (
          <PressableScale onPress={() => onPress()} style={styles.message}>
            {message}
          </PressableScale>
        ) : (
          <View accessible role="alert" style={styles.message}>
            {message}
          </View>
        )}
        {action && (
          <PressableScale onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="captionStrong" color={foreground} align="right" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ layout, radius, spacing }) => ({
  notice: { borderRadius: radius.control },
  row: { flexDirection: 'row', minHeight: layout.touchTarget },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  iconAndText: { flex: 1, flexDirection: 'row', gap: 10 },
  centered: { alignItems: 'center' },
  text: { flex: 1 },
  action: {
    maxWidth: '40%',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: layout.cardPadding,
  },
  actionLabel: { textDecorationLine: 'underline' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingLeft: 40,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
