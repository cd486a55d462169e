import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { Button } from './Button';
import type { LabeledAction } from './types';

interface ActionRowProps extends LabeledAction {
  icon?: LucideIcon;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** A centered action in a `ListGroup`, such as "Attach file". */
export function ActionRow({ isDestructive = false, ...buttonProps }: ActionRowProps): ReactElement {
  const styles = useStyles();
  return <Button {...buttonProps} variant={isDestructive ? 'dangerPlain' : 'plain'} style={styles.row} />;
}

const useStyles = createStyles(({ layout }) => ({
  row: { minHeight: layout.touchTarget, paddingHorizontal: layout.cardPadding },
}));
