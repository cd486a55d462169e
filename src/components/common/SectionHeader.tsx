import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import type { LabeledAction } from './types';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="plain" size="small" />}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  // The action's touch target extends into the gaps above and below the header.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget,
    marginTop: -6,
    marginBottom: -spacing.md,
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
}));
