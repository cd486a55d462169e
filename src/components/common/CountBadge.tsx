import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'danger' | 'primary';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of zero. The label of the control around it says what is counted. */
export function CountBadge({ count, tone = 'danger', style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }

  return (
    <View style={[styles.badge, styles[tone], style]}>
      <AppText variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
  danger: { backgroundColor: colors.dangerFill },
  primary: { backgroundColor: colors.primaryFill },
  count: { fontWeight: '700' },
}));
