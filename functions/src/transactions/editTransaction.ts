import { applyEdit } from '@footing/domain/transactions/fieldEdits';
import { editTransactionSchema } from '@footing/domain/transactions/schemas';
import { defineMutation } from '../core/defineMutation';
import { readClassifications } from './readClassifications';

export const editTransaction = defineMutation({ schema: editTransactionSchema }, async (payload, context) => {
  const transaction = await context.records.requireRecord('transactions', payload.transactionId);
  const classifications = await readClassifications(context.records, [transaction, payload.fields]);
  return applyEdit(transaction, payload, classifications, context);
});
