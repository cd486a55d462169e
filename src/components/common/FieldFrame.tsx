import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface FieldFrameProps {
  isFocused: boolean;
  isInvalid: boolean;
  isDisabled: boolean;
  children: ReactNode;
}

/** The outlined box of a form control. */
export function FieldFrame({ isFocused, isInvalid, isDisabled, children }: FieldFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isFocused && !isInvalid && styles.focusRing,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  // Border and padding add up to 2 points in every state, so that focus does not move the content.
  frame: {
    flexDirection: 'row',
    minHeight: 48,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  focusRing: { boxShadow: shadows.focus },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
}));
