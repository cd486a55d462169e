import type { CalendarDate } from '@footing/domain/records/types';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  minimumDate?: CalendarDate;
  placeholder?: string;
  isClearable?: boolean;
  isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  placeholder,
  isClearable = true,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies().views;
  const { formatWeekdayDate } = useFormatters();
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const preferredDate = value ?? today;
  const initialDate = minimumDate && preferredDate < minimumDate ? minimumDate : preferredDate;

  function confirmDate(date: CalendarDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatWeekdayDate(value) : undefined}
        placeholder={placeholder ?? t('choose')}
        icon={Calendar}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          value={initialDate}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
