import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { ManualTransactionFields } from '../../components/transactions/ManualTransactionFields';
import { MissingTransaction } from '../../components/transactions/MissingTransaction';
import { useManualTransactionForm } from '../../hooks/transactions/useManualTransactionForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { selectCanManageTransactions } from '../../store/selectors/transactionSelectors';

export function TransactionFormScreen({ route }: StackRouteProps<'TransactionForm'>): ReactElement {
  const { transactionId } = route.params;
  const { t } = useTranslation(['transactions', 'common']);
  const canManage = useAppSelector(selectCanManageTransactions);
  // The form keeps the version that it opened with, so a change on another phone does not discard the input.
  const [transaction] = useState(useAppSelector(state => selectRecord(state, 'transactions', transactionId)));
  const { form, hasDraft, clearDraft, submitForm, deleteTransaction } = useManualTransactionForm(transaction);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const header = (
    <DraftFormHeader
      title={transactionId ? t('form.editTitle') : t('form.newTitle')}
      hasDraft={hasDraft}
      clearDraft={clearDraft}
    />
  );

  if (transactionId && !transaction) {
    return <MissingTransaction header={header} />;
  }

  return (
    <Screen
      header={header}
      footer={
        canManage && <Button label={transaction ? t('form.save') : t('form.create')} onPress={submitForm} />
      }
    >
      <ScreenScrollView>
        <ManualTransactionFields form={form} />
        {transaction && canManage && (
          <Button
            label={t('form.delete')}
            icon={Trash}
            variant="dangerPlain"
            onPress={() => setIsDeleteVisible(true)}
          />
        )}
      </ScreenScrollView>
      {transaction && (
        <ConfirmSheet
          isVisible={isDeleteVisible}
          isDestructive
          title={t('form.deleteTitle')}
          text={t('form.deleteText')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deleteTransaction(transaction.id)}
          onClose={() => setIsDeleteVisible(false)}
        />
      )}
    </Screen>
  );
}
