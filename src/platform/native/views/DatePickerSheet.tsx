import { parseCalendarDate, toCalendarDate } from '@footing/domain/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { useTheme } from '../../../theme/useTheme';
import type { DatePickerProps } from '../../views';

/** iOS's inline calendar in a bottom sheet. Changing the month also changes its value, so Done confirms. */
export function DatePickerSheet({ value, minimumDate, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const [isVisible, setIsVisible] = useState(true);
  const { closeWithAction, runDeferredAction } = useDeferredAction(() => setIsVisible(false));

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={() => closeWithAction(onCancel)}
      onDismissed={runDeferredAction}
      footer={<Button label={t('done')} onPress={() => closeWithAction(() => onConfirm(selectedDate))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(selectedDate)}
        minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
