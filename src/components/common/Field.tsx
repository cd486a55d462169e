import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where the text around the field already names it. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  /** Help under the control. An error replaces it. */
  hint?: string;
  /** A key of the `validation` namespace, or translated text. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  /** Replaces "Optional" at the end of the label's line. */
  counter?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  counter,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const errorMessage = getValidationMessage(error);
  useAnnouncement(errorMessage && t('labelWithValue', { label, value: errorMessage }));

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.line}>
          <AppText variant="captionStrong" style={styles.text}>
            {label}
          </AppText>
          {counter}
          {isOptional && !counter && (
            <AppText variant="caption" color="textSecondary">
              {t('optional')}
            </AppText>
          )}
        </View>
      )}
      {children}
      {errorMessage ? (
        <View accessible role="alert" style={styles.line}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} size={14} color="danger" />
          </View>
          <AppText variant="caption" color="danger" style={styles.text}>
            {errorMessage}
          </AppText>
          {isLabelHidden && counter}
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
  errorIcon: { paddingTop: 2 },
}));
