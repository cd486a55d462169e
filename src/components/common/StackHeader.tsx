import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { HeaderButton, MAX_HEADER_FONT_SCALE, type HeaderAction } from './HeaderButton';
import { IconButton } from './IconButton';

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** A form shows "Cancel" instead of the arrow. */
  backVariant?: 'arrow' | 'cancel';
  action?: HeaderAction;
  /** Shown before `action`. Both need an icon to fit. */
  secondaryAction?: HeaderAction;
}

export function StackHeader({
  title,
  subtitle,
  onBack,
  backVariant = 'arrow',
  action,
  secondaryAction,
}: StackHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const lineProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
  } as const;

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && backVariant === 'arrow' && (
          <IconButton
            icon={ChevronLeft}
            iconSize={26}
            color="text"
            accessibilityLabel={t('back')}
            onPress={onBack}
          />
        )}
        {onBack && backVariant === 'cancel' && <HeaderButton label={t('cancel')} onPress={onBack} />}
      </View>
      <View style={styles.titles}>
        {title ? (
          <AppText {...lineProps} role="heading" variant="section">
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText {...lineProps} variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.side, styles.rightSide]}>
        {secondaryAction && <HeaderButton {...secondaryAction} />}
        {action && <HeaderButton {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
  },
  // Equal sides keep the title centered.
  side: { flex: 1, flexDirection: 'row', minWidth: 86 },
  rightSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
}));
