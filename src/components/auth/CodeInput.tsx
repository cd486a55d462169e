import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@footing/domain/auth/signInCode';
import { createStyles } from '../../theme/createStyles';
import { AppTextInput } from '../common/AppTextInput';

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
}

export function CodeInput({ code, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const cellsRef = useRef<OtpInputRef>(null);

  // OtpInput draws its cells from its own state, which only its ref can set.
  useLayoutEffect(() => cellsRef.current?.setValue(code), [code]);

  function handleTextChange(text: string): void {
    const digits = normalizeSignInCode(text);
    // A pasted or autofilled code replaces the digits that were typed before it.
    const isPasted = digits.length - code.length >= SIGN_IN_CODE_LENGTH;
    const startIndex = isPasted ? code.length : 0;
    onChange(digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH));
  }

  // OtpInput makes each cell an unlabelled control, and can be hidden from screen readers only as a whole.
  // So it draws the cells, and one labelled input on top of them takes the text.
  return (
    <View>
      <View aria-hidden>
        <OtpInput
          ref={cellsRef}
          numberOfDigits={SIGN_IN_CODE_LENGTH}
          hideStick
          textInputProps={{ autoFocus: false, style: styles.unusedInput }}
          theme={{
            containerStyle: styles.cells,
            pinCodeContainerStyle: styles.cell,
            focusedPinCodeContainerStyle: styles.focusedCell,
            pinCodeTextStyle: styles.digit,
          }}
        />
      </View>
      <AppTextInput
        aria-label={t('codeLabel')}
        value={code}
        onChangeText={handleTextChange}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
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
  unusedInput: { display: 'none' },
  // At an opacity of 0, screen readers would skip the input and iOS would not pass touches to it.
  input: { opacity: 0.02, color: 'transparent' },
}));
