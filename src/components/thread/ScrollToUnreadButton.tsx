import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useState, type ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import type { LabeledAction } from '../common/types';

/** A row that is already on screen, or being scrolled to, is marked as read within this time. */
const SHOW_DELAY_MS = 700;

/** Floats over the bottom of a thread that has unread rows below the visible ones. */
export function ScrollToUnreadButton(action: LabeledAction): ReactElement | null {
  const styles = useStyles();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isShown ? <Button {...action} size="small" icon={ArrowDown} style={styles.button} /> : null;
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
