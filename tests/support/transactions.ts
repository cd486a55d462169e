import type { Transaction } from '@footing/domain/transactions/types';
import { generateId } from '../../dev/fixtures/builders';
import type { CompanyOptions } from './seed';
import { readRecord, seedCompany, waitUntil } from './server';

export const FLAGGED_FIELDS = {
  flagState: 'flagged',
  flagVersion: 1,
  flagQuestion: 'What is this for?',
} as const;
export const ANSWERED_FIELDS = {
  ...FLAGGED_FIELDS,
  flagState: 'answered',
  flagVersion: 2,
  flagAnswer: 'Servers',
} as const;

export const DEFAULT_FIELDS = { payee: 'Cloud hosting', date: '2024-03-04', amountCents: -12900 };

type ClassificationIds = Record<'softwareId' | 'postageId' | 'engineeringId', string>;

/** Seeds transactions with the categories Software, Travel and the archived Postage, and the dimension Engineering. */
export async function seedTransactions(
  transactions: Partial<Transaction>[] | ((ids: ClassificationIds) => Partial<Transaction>[]),
  options: CompanyOptions = {},
) {
  const ids = { softwareId: generateId(), postageId: generateId(), engineeringId: generateId() };
  const overrides = typeof transactions === 'function' ? transactions(ids) : transactions;
  const seeded = await seedCompany({
    ...options,
    records: {
      categories: [
        { id: ids.softwareId, name: 'Software', code: '6200' },
        { id: ids.postageId, name: 'Postage', code: '6300', archived: true },
        { name: 'Travel', code: '6400' },
      ],
      dimensions: [{ id: ids.engineeringId, name: 'Engineering' }],
      transactions: overrides.map(fields => ({ ...DEFAULT_FIELDS, ...fields })),
    },
  });
  return { ...seeded, ...ids, transactionId: seeded.transactions[0]?.id };
}

/** Resolves the stored transaction once it is in `flagState`. */
export function waitForFlagState(transactionId: string, flagState: Transaction['flagState']) {
  return waitUntil(async () => {
    const transaction = await readRecord('transactions', transactionId);
    return transaction?.flagState === flagState && transaction;
  });
}
