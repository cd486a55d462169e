import { applyCorrection } from '@footing/domain/transactions/manualTransactions';
import { correctTransactionSchema } from '@footing/domain/transactions/schemas';
import { defineMutation } from '../core/defineMutation';

export const correctTransaction = defineMutation(
  { schema: correctTransactionSchema, role: 'accountant' },
  async ({ transactionId, fields }, context) => {
    const transaction = await context.records.requireRecord('transactions', transactionId);
    return { changes: applyCorrection(transaction, fields, context) };
  },
);
