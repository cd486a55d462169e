import type { MutationContext } from '../mutations';
import type { RecordChange } from '../records/collections';
import type { Transaction, TransactionEvent } from './types';

// The app renders `event` in the user's language. `body` serves whoever reads the stored record.
function describeEvent(event: TransactionEvent): string {
  switch (event.type) {
    case 'flagChanged':
      return `Flag changed to ${event.flagState}`;
    case 'answerSuperseded':
      return 'Superseded answer sent';
    case 'fieldEdited':
      return `Field ${event.field} changed`;
    case 'editSuperseded':
      return `Superseded edit of ${event.field} sent`;
  }
}

/** Returns the new version of `transaction`, and one system comment for each of `events`. */
export function buildTransactionChanges(
  transaction: Transaction,
  events: TransactionEvent[],
  { mutationId, companyId, actor, now }: MutationContext,
): RecordChange[] {
  const commentChanges = events.map((event, index): RecordChange => ({
    collection: 'comments',
    record: {
      // Members can read comment ids. The user id keeps a reused mutationId off another author's comment.
      id: `${mutationId}_${actor.userId}_${transaction.id}_${index}`,
      companyId,
      kind: 'system',
      todoId: null,
      transactionId: transaction.id,
      authorUserId: actor.userId,
      body: `${describeEvent(event)} by ${actor.displayName}`,
      event,
      attachmentIds: [],
      readBy: [actor.userId],
      createdAt: now,
      updatedAt: now,
    },
  }));
  return [
    { collection: 'transactions', record: { ...transaction, updatedBy: actor.userId } },
    ...commentChanges,
  ];
}
