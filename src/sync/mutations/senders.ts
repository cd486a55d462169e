import type { Authorship, MutationResponse } from '@footing/domain/mutations';
import type { RecordChange } from '@footing/domain/records/collections';
import { UNCONFIRMED_UPDATED_AT } from '@footing/domain/records/types';
import type { RecordKey } from '../../services/Backend';
import type { SendContext } from './MutationDefinition';

/** Sends the item to the callable that is named after its mutation type. */
export function sendToCallable(payload: object, { item, backend }: SendContext): Promise<MutationResponse> {
  return backend.callMutation(item.mutation.type, {
    ...payload,
    mutationId: item.id,
    companyId: item.companyId,
  });
}

export function getAuthorship({ item }: SendContext): Authorship {
  return { companyId: item.companyId, userId: item.userId, now: item.createdAt };
}

/** Creates a record that the user owns, with `setDoc`. */
export async function sendOwnedRecord(
  change: RecordChange,
  { item, backend }: SendContext,
  references: RecordKey[] = [],
): Promise<MutationResponse> {
  const { id, ...fields } = change.record;
  const { userId, companyId } = item;
  await backend.ownerWrites.createRecord({
    collection: change.collection,
    id,
    userId,
    companyId,
    fields,
    references,
  });
  // The phone's version holds the row until the listener delivers the server's.
  const provisionalChange = {
    ...change,
    record: { ...change.record, updatedAt: UNCONFIRMED_UPDATED_AT },
  } as RecordChange;
  return { changes: [provisionalChange], warning: null };
}
