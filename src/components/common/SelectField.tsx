import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';
import type { SelectOption } from './types';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
  searchPlaceholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  searchPlaceholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        icon={ChevronDown}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet<Value>
        isVisible={isOpen}
        isImmediate
        title={fieldProps.label}
        options={options}
        value={value}
        searchPlaceholder={searchPlaceholder}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
