import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { DETAIL_FIELDS_BY_KIND, type DetailsInput } from '@footing/domain/documents/detailFields';
import type { DetailErrors } from '@footing/domain/documents/detailsInput';
import type { DocumentKind } from '@footing/domain/documents/types';
import { MAX_DOCUMENT_NOTE_LENGTH, MAX_VENDOR_LENGTH } from '@footing/domain/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { createStyles } from '../../theme/createStyles';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { TextField } from '../common/TextField';

interface DocumentFieldsProps {
  kind: DocumentKind;
  input: DetailsInput;
  errors: DetailErrors;
  onChange: (input: DetailsInput) => void;
}

/** The optional fields that suit `kind`. */
export function DocumentFields({ kind, input, errors, onChange }: DocumentFieldsProps): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const currency = useAppSelector(selectCurrency);
  const amountInputRef = useRef<TextInput>(null);
  const fields = DETAIL_FIELDS_BY_KIND[kind];

  return (
    <Card>
      {fields.includes('vendor') && (
        <View style={styles.row}>
          <TextField
            label={t('field.vendor')}
            value={input.vendor}
            error={errors.vendor}
            placeholder={t('placeholder.vendor')}
            maxLength={MAX_VENDOR_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => amountInputRef.current?.focus()}
            onChangeText={vendor => onChange({ ...input, vendor })}
            style={styles.textColumn}
          />
          <TextField
            ref={amountInputRef}
            label={t('field.amountCents')}
            value={input.amountCents}
            error={errors.amountCents}
            placeholder={formatAmount(0, currency)}
            inputMode="decimal"
            returnKeyType="done"
            onChangeText={amountCents => onChange({ ...input, amountCents })}
            style={styles.textColumn}
          />
        </View>
      )}
      {fields.includes('billDate') && (
        <View style={styles.row}>
          <DateField
            label={t(kind === 'receipt' ? 'field.receiptDate' : 'field.billDate')}
            value={input.billDate}
            error={errors.billDate}
            onChange={billDate => onChange({ ...input, billDate })}
            style={styles.dateColumn}
          />
          {fields.includes('dueDate') && (
            <DateField
              label={t('field.dueDate')}
              value={input.dueDate}
              error={errors.dueDate}
              minimumDate={input.billDate ?? undefined}
              onChange={dueDate => onChange({ ...input, dueDate })}
              style={styles.dateColumn}
            />
          )}
        </View>
      )}
      {fields.includes('taxYear') && (
        <TextField
          label={t('field.taxYear')}
          value={input.taxYear}
          error={errors.taxYear}
          inputMode="numeric"
          returnKeyType="done"
          onChangeText={taxYear => onChange({ ...input, taxYear })}
        />
      )}
      <TextField
        label={t('field.note')}
        value={input.note}
        error={errors.note}
        placeholder={t('placeholder.note')}
        maxLength={MAX_DOCUMENT_NOTE_LENGTH}
        multiline
        inputStyle={styles.note}
        onChangeText={note => onChange({ ...input, note })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  textColumn: { flexGrow: 1, flexBasis: 120 },
  note: { minHeight: layout.touchTarget },
  // Wide enough for a date with its weekday and year beside the clear button.
  dateColumn: { flexGrow: 1, flexBasis: 200 },
}));
