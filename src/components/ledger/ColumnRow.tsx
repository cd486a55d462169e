import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assignColumn } from '@footing/domain/ledger/assignColumn';
import type { ColumnField, ColumnMapping } from '@footing/domain/ledger/reading';
import type { LedgerPreview } from '@footing/domain/ledger/types';
import { useSheet } from '../../hooks/useSheet';
import { joinDetails } from '../../utils/joinDetails';
import { OptionSheet } from '../common/OptionSheet';
import { ValueRow } from '../common/ValueRow';

interface ColumnRowProps {
  field: ColumnField;
  preview: LedgerPreview;
  onChange: (mapping: ColumnMapping) => void;
}

/** Names the column that a field is read from, and lets staff choose another. */
export function ColumnRow({ field, preview, onChange }: ColumnRowProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { openSheet, sheetProps } = useSheet();
  const { columns, mapping, dateOrder } = preview;
  const columnOptions = columns.map(({ name, exampleText }, index) => ({
    value: index,
    label: name || t('mapping.column', { columnNumber: index + 1 }),
    description: exampleText,
  }));

  function getColumnLabel(mappedField: ColumnField): string | undefined {
    return columnOptions.find(option => option.value === mapping[mappedField])?.label;
  }

  function describeSource(): string | undefined {
    const label = getColumnLabel(field);
    if (field === 'date' && label && dateOrder) {
      return joinDetails([label, t(`mapping.dateOrders.${dateOrder}`)]);
    }
    if (field === 'amount' && !label) {
      const [first, second] = [getColumnLabel('debit'), getColumnLabel('credit')];
      return first && second ? t('mapping.columnPair', { first, second }) : (first ?? second);
    }
    return label;
  }

  const source = describeSource();
  const isRequired = field === 'date' || field === 'amount';

  return (
    <>
      <ValueRow
        label={field === 'account' && !source ? t('mapping.accountColumn') : t(`fields.${field}`)}
        value={source ?? t('mapping.unmapped')}
        valueColor={source ? 'text' : 'textSecondary'}
        icon={ChevronDown}
        onPress={openSheet}
      />
      <OptionSheet<number | null>
        {...sheetProps}
        title={t('mapping.chooseColumn', { field: t(`fields.${field}`) })}
        text={field === 'amount' ? t('mapping.amountHint') : undefined}
        options={
          isRequired ? columnOptions : [{ value: null, label: t('mapping.unmapped') }, ...columnOptions]
        }
        value={mapping[field] ?? null}
        isImmediate
        onSelect={columnIndex => onChange(assignColumn(mapping, field, columnIndex))}
      />
    </>
  );
}
