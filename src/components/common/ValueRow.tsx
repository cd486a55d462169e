import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTabular?: boolean;
  /** Follows the value and shows what a press does, such as a pencil or a chevron. */
  icon?: LucideIcon;
  onPress?: () => void;
  /** Replaces `onPress` for VoiceOver. */
  onAccessibilityTap?: () => void;
}

/** A row of a `ListGroup` with a label on the left and its value on the right. */
export function ValueRow({
  label,
  value,
  valueColor,
  isTabular,
  icon,
  onPress,
  onAccessibilityTap,
}: ValueRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const rowProps = {
    accessible: true,
    'aria-label': t('labelWithValue', { label, value }),
    style: styles.row,
  };

  const content = (
    <>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="bodyMedium"
        color={valueColor}
        align="right"
        isTabular={isTabular}
        style={styles.value}
      >
        {value}
      </AppText>
      {icon && <Icon icon={icon} size={18} />}
    </>
  );

  return onPress ? (
    <PressableScale {...rowProps} onPress={() => onPress()} onAccessibilityTap={onAccessibilityTap}>
      {content}
    </PressableScale>
  ) : (
    <View {...rowProps}>{content}</View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
}));
