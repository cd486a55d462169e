import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { CheckboxMark } from './CheckboxMark';
import { PressableScale } from './PressableScale';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled = false }: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, isDisabled && styles.disabled]}
    >
      <CheckboxMark isChecked={isChecked} />
      <AppText style={styles.label}>{label}</AppText>
    </PressableScale>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: layout.touchTarget },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));
