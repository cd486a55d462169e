import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';

interface PickerFieldProps extends FieldProps {
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  isOpen?: boolean;
  isDisabled?: boolean;
  onOpen: () => void;
  /** Replaces `icon` with a clear button while the field has a value. */
  onClear?: () => void;
}

/** A form control that shows a value and opens a picker to change it. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  isOpen = false,
  isDisabled = false,
  onOpen,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const isClearable = onClear !== undefined && valueText !== undefined && !isDisabled;

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field {...fieldProps}>
      <FieldFrame isFocused={isOpen} isInvalid={Boolean(error)} isDisabled={isDisabled}>
        <PressableScale
          aria-label={label}
          aria-valuetext={valueText ?? placeholder}
          aria-expanded={isOpen}
          disabled={isDisabled}
          onPress={openPicker}
          style={[styles.button, isClearable && styles.beforeClearButton]}
        >
          <AppText
            color={valueText === undefined ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <Icon icon={icon} size={18} />}
        </PressableScale>
        {isClearable && (
          <IconButton
            icon={CircleX}
            iconSize={18}
            accessibilityLabel={t('clearField', { label })}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </FieldFrame>
    </Field>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
  },
  beforeClearButton: { paddingRight: 0 },
  value: { flex: 1 },
  clearButton: { alignSelf: 'center' },
}));
