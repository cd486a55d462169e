import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Icon } from './Icon';

/** The box alone, for a `ListRow` whose role is `checkbox`. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={15} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
