import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

/** Continues the background of the native launch screen while the saved session is read. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return <View style={styles.screen} />;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
