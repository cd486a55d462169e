import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

/** Dims its controls and blocks touches while a request that depends on them runs. */
export function BusyArea({ isBusy, children }: { isBusy: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-busy={isBusy} style={[styles.area, isBusy && styles.busy]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  area: { gap: spacing.md },
  busy: { opacity: 0.55, pointerEvents: 'none' },
}));
