import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLASSIFICATION_FIELDS } from '@footing/domain/transactions/classifications';
import { MAX_TRANSACTION_DESCRIPTION_LENGTH } from '@footing/domain/transactions/limits';
import { descriptionSchema } from '@footing/domain/transactions/schemas';
import type { Transaction } from '@footing/domain/transactions/types';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { ListGroup } from '../common/ListGroup';
import { ValueRow } from '../common/ValueRow';
import { ClassificationPicker } from './ClassificationPicker';
import { FieldNote } from './FieldNote';
import { PayeeSuggestion } from './PayeeSuggestion';
import { TextEntrySheet } from './TextEntrySheet';

/** Description, category and dimension. Each change is saved on its own, so edits of different fields never conflict. */
export function TransactionFields({ transaction }: { transaction: Transaction }): ReactElement {
  const { id, description, categoryId, flagState, fieldVersions } = transaction;
  const { t } = useTranslation(['transactions', 'common']);
  const { editFields } = useTransactionActions();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const draftKey = `transactions/${id}/description`;
  const [descriptionDraft] = useDraft<string>(draftKey);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasSuggestion = !isReadOnly && (categoryId === null || flagState === 'flagged');

  return (
    <>
      <ListGroup>
        <View>
          <ValueRow
            label={t('field.description')}
            value={description || t(isReadOnly ? 'common:none' : 'common:add')}
            valueColor={description ? 'text' : 'textSecondary'}
            icon={isReadOnly ? undefined : Pencil}
            onPress={isReadOnly ? undefined : () => setIsSheetVisible(true)}
          />
          <FieldNote
            version={fieldVersions.description}
            draft={isSheetVisible ? undefined : descriptionDraft}
          />
        </View>
        {CLASSIFICATION_FIELDS.map(field => (
          <View key={field}>
            <ClassificationPicker
              transaction={transaction}
              field={field}
              isReadOnly={isReadOnly}
              onChange={value => editFields(transaction, { [field]: value })}
            />
            <FieldNote version={fieldVersions[field]} />
            {field === 'categoryId' && hasSuggestion && (
              <PayeeSuggestion
                transaction={transaction}
                onApply={fields => editFields(transaction, fields)}
              />
            )}
          </View>
        ))}
      </ListGroup>
      <TextEntrySheet
        isVisible={isSheetVisible}
        title={transaction.payee}
        label={t('field.description')}
        placeholder={t('detail.descriptionPlaceholder')}
        submitLabel={t('common:save')}
        draftKey={draftKey}
        storedText={description}
        schema={descriptionSchema}
        maxLength={MAX_TRANSACTION_DESCRIPTION_LENGTH}
        onSubmit={text => editFields(transaction, { description: text })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
