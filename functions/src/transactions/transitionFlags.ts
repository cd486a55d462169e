import { applyFlagTransitions } from '@footing/domain/transactions/flags';
import { transitionFlagsSchema } from '@footing/domain/transactions/schemas';
import { defineMutation } from '../core/defineMutation';
import { recomputeFlagCounts } from '../summaries/recomputeFlagCounts';

export const transitionFlags = defineMutation(
  {
    schema: transitionFlagsSchema,
    role: 'accountant',
    onCommitted: (_payload, companyId) => recomputeFlagCounts(companyId),
  },
  async (payload, context) => {
    const transactionIds = payload.targets.map(target => target.transactionId);
    const transactions = await context.records.findRecords('transactions', transactionIds);
    return applyFlagTransitions(transactions, payload, context);
  },
);
