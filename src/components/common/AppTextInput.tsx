import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A `TextInput` with the theme's type and colors, and no frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      underlineColorAndroid="transparent"
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  // A line height would move the text of a single-line input off center on iOS.
  input: {
    fontSize: typography.body.fontSize,
    letterSpacing: typography.body.letterSpacing,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
