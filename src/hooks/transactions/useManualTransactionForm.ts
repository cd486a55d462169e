import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '@footing/domain/mutations';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import {
  buildManualFormSchema,
  toFormValues,
  toLedgerFields,
  type ManualFormValues,
} from '@footing/domain/transactions/manualForm';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import type { LedgerFields, Transaction } from '@footing/domain/transactions/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectActiveCompanyId, selectCurrency } from '../../store/selectors/accountSelectors';
import { createId } from '../../sync/createId';
import { useAppSelector } from '../useAppSelector';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useEnqueueWithToast } from '../useEnqueueWithToast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

interface ManualTransactionForm extends DraftForm<ManualFormValues> {
  submitForm: () => Promise<void>;
  deleteTransaction: (transactionId: string) => Promise<void>;
}

/** Adds a transaction, or corrects `transaction` if one is given. */
export function useManualTransactionForm(transaction: Transaction | undefined): ManualTransactionForm {
  const { t } = useTranslation('transactions');
  const navigation = useAppNavigation();
  const enqueueWithToast = useEnqueueWithToast();
  const decimalSeparator = useFormatters().getDecimalSeparator();
  const today = useToday();
  const companyId = useAppSelector(selectActiveCompanyId) ?? '';
  const currency = useAppSelector(selectCurrency);
  const draftForm = useDraftForm<ManualFormValues>({
    draftKey: `transactionForm/${transaction?.id ?? companyId}`,
    initialValues: transaction
      ? toFormValues(transaction, decimalSeparator)
      : { date: today, payee: '', currency, account: '', direction: 'outflow', amount: '' },
    resolver: yupResolver(buildManualFormSchema(decimalSeparator)),
  });
  const { form, initialValues, clearDraft } = draftForm;

  async function createTransaction(fields: LedgerFields): Promise<void> {
    const externalId = createId();
    const mutation: Mutation = { type: 'createTransaction', payload: { externalId, fields } };
    if (await enqueueWithToast([mutation], t('toast.created'))) {
      clearDraft();
      navigation.replace('TransactionDetail', { transactionId: getTransactionId(companyId, externalId) });
    }
  }

  async function correctTransaction(transactionId: string, newFields: LedgerFields): Promise<void> {
    const fields = pickChangedFields(toLedgerFields(initialValues, decimalSeparator), newFields);
    const mutation: Mutation = { type: 'correctTransaction', payload: { transactionId, fields } };
    const isUnchanged = Object.keys(fields).length === 0;
    if (isUnchanged || (await enqueueWithToast([mutation], t('toast.corrected')))) {
      clearDraft();
      navigation.goBack();
    }
  }

  async function deleteTransaction(transactionId: string): Promise<void> {
    const mutation: Mutation = { type: 'deleteTransaction', payload: { transactionId } };
    // Also closes the transaction's detail screen, which opened this form.
    navigation.pop(2);
    if (await enqueueWithToast([mutation], t('toast.deleted'))) {
      clearDraft();
    }
  }

  async function saveValues(values: ManualFormValues): Promise<void> {
    // The form stays pressable while it animates out.
    if (navigation.isFocused()) {
      const fields = toLedgerFields(values, decimalSeparator);
      await (transaction ? correctTransaction(transaction.id, fields) : createTransaction(fields));
    }
  }

  const submitForm = useExclusiveAction(form.handleSubmit(saveValues));

  return { ...draftForm, submitForm, deleteTransaction };
}
