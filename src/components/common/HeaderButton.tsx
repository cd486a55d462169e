import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import type { LabeledAction } from './types';

/** Like the system's navigation bars, a header limits text scaling so that its three parts fit one line. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export interface HeaderAction extends LabeledAction {
  /** Shown instead of the label, which is then left to screen readers. */
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export function HeaderButton({ label, icon, isDisabled = false, onPress }: HeaderAction): ReactElement {
  const styles = useStyles();

  if (icon) {
    return (
      <IconButton
        icon={icon}
        iconSize={24}
        color="primary"
        accessibilityLabel={label}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    );
  }

  return (
    <PressableScale aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <AppText
        variant="bodyMedium"
        color={isDisabled ? 'textSecondary' : 'primary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyles(({ layout }) => ({
  button: { minHeight: layout.touchTarget, justifyContent: 'center', paddingHorizontal: 10 },
}));
