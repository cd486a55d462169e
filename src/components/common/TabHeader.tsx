import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { MAX_HEADER_FONT_SCALE } from './HeaderButton';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** The window width at which the longest title fits beside its buttons at the default text size. */
const MIN_WINDOW_WIDTH = 320;

export interface TabHeaderProps {
  title: string;
  companyName: string;
  /** Makes the company line a button, with a chevron. */
  onCompanyPress?: () => void;
  userName: string;
  avatarTone?: Tone;
  onAvatarPress: () => void;
  /** Buttons before the avatar. */
  actions?: ReactNode;
}

export function TabHeader({
  title,
  companyName,
  onCompanyPress,
  userName,
  avatarTone,
  onAvatarPress,
  actions,
}: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const widthRatio = useWindowDimensions().width / MIN_WINDOW_WIDTH;
  const maxTitleScale = Math.min(Math.max(widthRatio, 1), MAX_HEADER_FONT_SCALE);

  const companyText = (
    <AppText
      variant="captionStrong"
      color="primary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      style={styles.companyName}
    >
      {companyName}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {onCompanyPress ? (
          <PressableScale
            aria-label={t('switchCompany', { companyName })}
            onPress={() => onCompanyPress()}
            style={styles.companyLine}
          >
            {companyText}
            <Icon icon={ChevronDown} size={14} color="primary" />
          </PressableScale>
        ) : (
          <View style={styles.companyLine}>{companyText}</View>
        )}
        <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={maxTitleScale}>
          {title}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {actions}
        <PressableScale aria-label={t('settings')} onPress={() => onAvatarPress()}>
          <Avatar name={userName} tone={avatarTone} size={44} />
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: 14,
  },
  titles: { flex: 1 },
  // The padding makes a 44-point target, which overlaps the top of the title.
  companyLine: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 3,
    paddingTop: 9,
    paddingBottom: 17,
    marginBottom: -15,
  },
  companyName: { flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 9 },
}));
