import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Wraps a row of a virtualized list, so that adjacent rows look like one `ListGroup`. */
export function GroupedCell({ isFirst, isLast, children, style }: GroupedCellProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.cell, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>;
}

// Every cell takes one border's height. FlashList can ignore a 1-point difference between rows and leave a gap.
const useStyles = createStyles(({ colors, radius }) => ({
  cell: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
