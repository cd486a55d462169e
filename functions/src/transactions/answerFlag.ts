import { applyAnswer } from '@footing/domain/transactions/flags';
import { answerFlagSchema } from '@footing/domain/transactions/schemas';
import { defineMutation } from '../core/defineMutation';
import { recomputeFlagCounts } from '../summaries/recomputeFlagCounts';

export const answerFlag = defineMutation(
  {
    schema: answerFlagSchema,
    role: 'client',
    onCommitted: (_payload, companyId) => recomputeFlagCounts(companyId),
  },
  async (payload, context) => {
    const [transaction, documents] = await Promise.all([
      context.records.requireRecord('transactions', payload.transactionId),
      // A receipt counts while its bytes are still uploading, which is before it enters `receiptIds`.
      context.records.queryRecords('documents', 'transactionId', payload.transactionId),
    ]);
    return applyAnswer(transaction, payload, transaction.receiptIds.length + documents.length > 0, context);
  },
);
