import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRANSACTION_DESCRIPTION_LENGTH } from '@footing/domain/transactions/limits';
import { descriptionSchema } from '@footing/domain/transactions/schemas';
import type { Transaction } from '@footing/domain/transactions/types';
import { useDraft } from '../../hooks/useDraft';
import { useSheet } from '../../hooks/useSheet';
import { ValueRow } from '../common/ValueRow';
import { FieldNote } from './FieldNote';
import { TextEntrySheet } from './TextEntrySheet';

interface DescriptionFieldProps {
  transaction: Transaction;
  isReadOnly: boolean;
  /** Resolves false if the phone could not save the description. */
  onChange: (description: string) => Promise<boolean>;
}

export function DescriptionField({ transaction, isReadOnly, onChange }: DescriptionFieldProps): ReactElement {
  const { id, payee, description, fieldVersions } = transaction;
  const { t } = useTranslation(['transactions', 'common']);
  const draftKey = `transactions/${id}/description`;
  const [draft] = useDraft<string>(draftKey);
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <ValueRow
        label={t('field.description')}
        value={description || t(isReadOnly ? 'common:none' : 'common:add')}
        valueColor={description ? 'text' : 'textSecondary'}
        icon={isReadOnly ? undefined : Pencil}
        onPress={isReadOnly ? undefined : openSheet}
      />
      <FieldNote version={fieldVersions.description} draft={sheetProps.isVisible ? undefined : draft} />
      <TextEntrySheet
        {...sheetProps}
        title={payee}
        label={t('field.description')}
        placeholder={t('detail.descriptionPlaceholder')}
        submitLabel={t('common:save')}
        draftKey={draftKey}
        storedText={description}
        schema={descriptionSchema}
        maxLength={MAX_TRANSACTION_DESCRIPTION_LENGTH}
        onSubmit={onChange}
      />
    </>
  );
}
