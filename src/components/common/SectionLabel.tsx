import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: ReactNode;
  /** Set in a virtualized list, which has no gap between its items. */
  isInList?: boolean;
  style?: StyleProp<TextStyle>;
}

/** The small uppercase heading above a card. */
export function SectionLabel({ children, isInList = false, style }: SectionLabelProps): ReactElement {
  const styles = useStyles();

  return (
    <AppText
      role="heading"
      variant="chip"
      color="textSecondary"
      style={[styles.label, isInList ? styles.inList : styles.inScrollView, style]}
    >
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  label: { paddingHorizontal: spacing.xs, letterSpacing: 0.5, textTransform: 'uppercase' },
  // Both leave 18 points above the label and 8 below it, given the scroll view's gap of 12.
  inList: { paddingTop: 18, paddingBottom: spacing.sm },
  inScrollView: { marginTop: 6, marginBottom: -spacing.xs },
}));
