import { parseCalendarDate, toCalendarDate } from '@footing/domain/dates';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../views';

/** Android's calendar dialog. Its colors come from the activity's theme, which follows `ThemeProvider`. */
export function DatePickerDialog({ value, minimumDate, onConfirm, onCancel }: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toCalendarDate(date)));
  const cancelSelection = useEffectEvent(() => onCancel());

  // Opening again resets the user's selection, so the effect must not depend on the callback props.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate]);

  return null;
}
