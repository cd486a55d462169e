import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View, type Role } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** From this text size on, `value` and `trailing` go under the title, which they would otherwise crowd out. */
const STACKED_FONT_SCALE = 1.5;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** The title's maximum line count. 0 means no limit. */
  titleLines?: number;
  subtitle?: ReactNode;
  subtitleColor?: ColorName;
  subtitleLines?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Static content at the end of the row, such as a chip or an amount. */
  trailing?: ReactNode;
  /** A button at the end of the row. It is outside the row's press target, so screen readers reach it. */
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** Content under the subtitle, such as chips or a progress bar. */
  children?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  role?: Role;
  /** The state of a row whose role is `radio`, `checkbox` or `switch`. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  titleColor,
  titleLines = 2,
  subtitle,
  subtitleColor = 'textSecondary',
  subtitleLines,
  leading,
  value,
  trailing,
  trailingControl,
  hasChevron = false,
  children,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  role,
  isChecked,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = PixelRatio.getFontScale() >= STACKED_FONT_SCALE;
  const rowStyle = [
    styles.row,
    Boolean(trailingControl) && styles.rowBeforeControl,
    isStacked && styles.stackedRow,
    isDisabled && styles.disabled,
  ];

  const details = (
    <>
      {value ? (
        <AppText color="textSecondary" style={!isStacked && styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <AppText variant="label" color={titleColor} numberOfLines={isStacked ? titleLines * 2 : titleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={subtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isStacked && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!isStacked && details}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  const row = onPress ? (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  ) : (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={rowStyle}>
      {content}
    </View>
  );

  return trailingControl ? (
    <View style={[styles.controlContainer, isStacked && styles.stackedControlContainer]}>
      {row}
      {trailingControl}
    </View>
  ) : (
    row
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
  },
  rowBeforeControl: { flex: 1, paddingRight: spacing.sm },
  controlContainer: { flexDirection: 'row', alignItems: 'center', paddingRight: layout.cardPadding },
  body: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  // Leaves room for an icon button. A wider control wraps below the row.
  stackedRow: { minWidth: '75%' },
  stackedControlContainer: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: spacing.md },
  stackedDetails: { alignItems: 'flex-start', paddingTop: spacing.xs },
  disabled: { opacity: 0.5 },
}));
