import { DomainError } from '@footing/domain/errors';
import { applyCreation } from '@footing/domain/transactions/manualTransactions';
import { createTransactionSchema } from '@footing/domain/transactions/schemas';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import { defineMutation } from '../core/defineMutation';

export const createTransaction = defineMutation(
  { schema: createTransactionSchema, role: 'accountant' },
  async (payload, context) => {
    const { records, companyId } = context;
    if (await records.findRecord('transactions', getTransactionId(companyId, payload.externalId))) {
      throw new DomainError('transaction-exists', `externalId=${payload.externalId} is already in use`);
    }
    return { changes: applyCreation(payload, context) };
  },
);
