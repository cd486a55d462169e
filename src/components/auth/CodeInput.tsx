import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@footing/domain/auth/signInCode';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

export function CodeInput({ code, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { t } = useTranslation('auth');
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput draws its cells from its own state, which only its ref can set.
  useLayoutEffect(() => inputRef.current?.setValue(code), [code]);

  function handleTextChange(text: string): void {
    const digits = normalizeSignInCode(text);
    // A pasted or autofilled code replaces the digits that were typed before it.
    const isPasted = digits.length - code.length >= SIGN_IN_CODE_LENGTH;
    const startIndex = isPasted ? code.length : 0;
    onChange(digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH));
  }

  // The library makes each cell an unlabelled control, so the group presents them as one.
  return (
    <View accessible role="group" aria-label={t('codeDigits', { digits: [...code].join(' ') })}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        hideStick
        textInputProps={{
          'aria-label': t('codeLabel'),
          value: code,
          onChangeText: handleTextChange,
          // The default limit would cut "012 345" before its space is removed.
          maxLength: undefined,
          caretHidden: true,
          keyboardAppearance: isDark ? 'dark' : 'light',
          style: styles.input,
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: styles.cell,
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing, typography }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 'auto',
    minHeight: 60,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.primary, boxShadow: shadows.focus },
  digit: { ...typography.title, color: colors.text },
  // The input covers the cells. TalkBack skips a view whose opacity is 0, the library's default on Android.
  input: { opacity: 0.02, color: 'transparent' },
}));
