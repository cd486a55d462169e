import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import type { LabeledAction } from '../common/types';

/** Floats over the bottom of a thread that has unread rows below the visible ones. */
export function ScrollToUnreadButton(action: LabeledAction): ReactElement {
  const styles = useStyles();

  return <Button {...action} size="small" icon={ArrowDown} style={styles.button} />;
}

const useStyles = createStyles(({ radius, shadows, spacing }) => ({
  button: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
}));
