import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CLASSIFICATION_FIELDS } from '@footing/domain/transactions/classifications';
import type { Transaction } from '@footing/domain/transactions/types';
import { useTransactionActions } from '../../hooks/transactions/useTransactionActions';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { ListGroup } from '../common/ListGroup';
import { ClassificationPicker } from './ClassificationPicker';
import { DescriptionField } from './DescriptionField';
import { FieldNote } from './FieldNote';
import { PayeeSuggestion } from './PayeeSuggestion';

/** Description, category and dimension. Each change is saved on its own, so edits of different fields never conflict. */
export function TransactionFields({ transaction }: { transaction: Transaction }): ReactElement {
  const { categoryId, flagState, fieldVersions } = transaction;
  const { editFields } = useTransactionActions();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const hasSuggestion = !isReadOnly && (categoryId === null || flagState === 'flagged');

  return (
    <ListGroup>
      <DescriptionField
        transaction={transaction}
        isReadOnly={isReadOnly}
        onChange={description => editFields(transaction, { description })}
      />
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
            <PayeeSuggestion transaction={transaction} onApply={fields => editFields(transaction, fields)} />
          )}
        </View>
      ))}
    </ListGroup>
  );
}
