import type { MutationContext, MutationResponse } from '../mutations';
import type { EpochMs } from '../records/types';
import { getFieldText, requireClassifications, type Classifications } from './classifications';
import type { TransactionMutations } from './contracts';
import { buildTransactionChanges } from './history';
import type { EditableField, EditableFields, FieldVersion, Transaction, TransactionEvent } from './types';

export const EDITABLE_FIELDS: readonly EditableField[] = ['description', 'categoryId', 'dimensionId'];

function getPresentFields(fields: Partial<EditableFields>): EditableField[] {
  return EDITABLE_FIELDS.filter(field => fields[field] !== undefined);
}

/** An edit is later than every version that its author saw, however far the phone's clock is off. */
export function getEditTime(
  transaction: Transaction,
  fields: Partial<EditableFields>,
  serverNow: EpochMs,
): EpochMs {
  const seenTimes = getPresentFields(fields).map(field => transaction.fieldVersions[field]?.editedAt ?? 0);
  return Math.max(serverNow, ...seenTimes.map(seenTime => seenTime + 1));
}

/** Keeps the latest edit of each field. On a tie the incoming edit wins. */
export function mergeFieldEdits(
  transaction: Transaction,
  fields: Partial<EditableFields>,
  version: FieldVersion,
): Transaction {
  let merged = transaction;
  for (const field of getPresentFields(fields)) {
    if (version.editedAt >= (merged.fieldVersions[field]?.editedAt ?? 0)) {
      merged = {
        ...merged,
        [field]: fields[field],
        fieldVersions: { ...merged.fieldVersions, [field]: version },
      };
    }
  }
  return merged;
}

export function applyEdit(
  transaction: Transaction,
  { fields, editedAt }: TransactionMutations['editTransaction'],
  classifications: Classifications,
  context: MutationContext,
): MutationResponse {
  requireClassifications(fields, classifications);
  const { actor, now } = context;
  const merged = mergeFieldEdits(transaction, fields, {
    editedAt: Math.min(editedAt, now),
    userId: actor.userId,
  });

  const events = getPresentFields(fields)
    .filter(field => fields[field] !== transaction[field])
    .map((field): TransactionEvent => {
      const oldValue = getFieldText(field, transaction[field], classifications);
      const newValue = getFieldText(field, fields[field] ?? null, classifications);
      return merged[field] === fields[field]
        ? { type: 'fieldEdited', field, oldValue, newValue }
        : { type: 'editSuperseded', field, newValue };
    });
  const hasClientEdit =
    transaction.hasClientEdit || (actor.role === 'client' && transaction.flagState === 'flagged');
  const isSuperseded = events.some(event => event.type === 'editSuperseded');
  return {
    changes: buildTransactionChanges({ ...merged, hasClientEdit }, events, context),
    warning: isSuperseded
      ? { code: 'transaction-edit-superseded', params: { payee: transaction.payee } }
      : null,
  };
}
