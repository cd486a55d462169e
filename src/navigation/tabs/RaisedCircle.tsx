import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { createStyles } from '../../theme/createStyles';

/** The face of the tab bar's center button. */
export function RaisedCircle({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon icon={icon} size={26} color="onPrimary" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.raised,
  },
}));
