import type { Comment } from '../comments/types';
import type { Document } from '../documents/types';
import { DomainError } from '../errors';
import { formatDecimalAmount } from '../money';
import type { MutationContext } from '../mutations';
import { buildDeletion, type RecordChange } from '../records/collections';
import type { TransactionMutations } from './contracts';
import { buildTransactionChanges } from './history';
import { buildNewTransaction, LEDGER_FIELDS } from './importRows';
import type { LedgerField, LedgerFields, Transaction, TransactionEvent } from './types';

function requireManualSource({ id, source }: Transaction): void {
  if (source !== 'manual') {
    throw new DomainError('transaction-not-manual', `transactionId=${id} has source=${source}`);
  }
}

function getLedgerFieldText(fields: LedgerFields, field: LedgerField): string {
  return field === 'amountCents' ? formatDecimalAmount(fields.amountCents) : fields[field];
}

export function applyCreation(
  { externalId, fields }: TransactionMutations['createTransaction'],
  { companyId, actor, now }: MutationContext,
): RecordChange[] {
  const record = buildNewTransaction(
    { ...fields, externalId },
    { companyId, source: 'manual', importId: null, userId: actor.userId, now },
  );
  return [{ collection: 'transactions', record }];
}

/** Changes the ledger fields, and records each old and new value in the history. */
export function applyLedgerFields(
  transaction: Transaction,
  fields: Partial<LedgerFields>,
  context: MutationContext,
): RecordChange[] {
  const corrected = { ...transaction, ...fields };
  const events = LEDGER_FIELDS.filter(field => corrected[field] !== transaction[field]).map(
    (field): TransactionEvent => ({
      type: 'fieldEdited',
      field,
      oldValue: getLedgerFieldText(transaction, field),
      newValue: getLedgerFieldText(corrected, field),
    }),
  );
  return buildTransactionChanges(corrected, events, context);
}

export function applyCorrection(
  transaction: Transaction,
  fields: Partial<LedgerFields>,
  context: MutationContext,
): RecordChange[] {
  requireManualSource(transaction);
  return applyLedgerFields(transaction, fields, context);
}

/** Deletes the transaction and its history. Its documents stay, unlinked. */
export function applyDeletion(
  transaction: Transaction,
  { comments, documents }: { comments: readonly Comment[]; documents: readonly Document[] },
  { now }: MutationContext,
): RecordChange[] {
  requireManualSource(transaction);
  return [
    buildDeletion('transactions', transaction, now),
    ...comments.map(comment => buildDeletion('comments', comment, now)),
    ...documents.map((document): RecordChange => ({
      collection: 'documents',
      record: { ...document, transactionId: null },
    })),
  ];
}
