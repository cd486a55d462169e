import { applyDeletion } from '@footing/domain/transactions/manualTransactions';
import { deleteTransactionSchema } from '@footing/domain/transactions/schemas';
import { defineMutation } from '../core/defineMutation';
import { recomputeFlagCounts } from '../summaries/recomputeFlagCounts';

export const deleteTransaction = defineMutation(
  {
    schema: deleteTransactionSchema,
    role: 'accountant',
    onCommitted: (_payload, companyId) => recomputeFlagCounts(companyId),
  },
  async ({ transactionId }, context) => {
    const [transaction, comments, documents] = await Promise.all([
      context.records.requireRecord('transactions', transactionId),
      context.records.queryRecords('comments', 'transactionId', transactionId),
      context.records.queryRecords('documents', 'transactionId', transactionId),
    ]);
    return { changes: applyDeletion(transaction, { comments, documents }, context) };
  },
);
