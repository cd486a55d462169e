import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<AppTextInputProps, 'style'> {
  value: string;
  /** Shows a counter. Longer text is not cut, so a paste loses nothing: the form's schema refuses it. */
  maxLength?: number;
  /** Wraps a one-line value that can be wider than the field. A pasted line break becomes a space. */
  isWrapping?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  style,
  maxLength,
  isWrapping = false,
  inputStyle,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  const isTooLong = maxLength !== undefined && length > maxLength;

  const counter = maxLength !== undefined && (isFocused || isTooLong) && (
    <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} isTabular>
      {t('characterCount', { length, maxLength })}
    </AppText>
  );

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <FieldFrame
        isFocused={isFocused}
        isInvalid={Boolean(error) || isTooLong}
        isDisabled={inputProps.editable === false}
      >
        <AppTextInput
          aria-label={label}
          multiline={isWrapping}
          {...inputProps}
          onChangeText={text => onChangeText?.(isWrapping ? text.replace(/[\r\n]+/g, ' ') : text)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        />
      </FieldFrame>
    </Field>
  );
}

const useStyles = createStyles(({ typography }) => ({
  input: { flex: 1, minWidth: 0, paddingHorizontal: 13, paddingTop: 11, paddingBottom: 11 },
  multiline: {
    minHeight: 64,
    maxHeight: 180,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
