import { createSystemComment } from '../comments/createSystemComment';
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

/**
 * Returns the new version of `transaction`, and one system comment for each of `events`. A mutation of
 * several transactions passes a `firstCommentIndex` for each, so that its comment ids are distinct.
 */
export function buildTransactionChanges(
  transaction: Transaction,
  events: TransactionEvent[],
  context: MutationContext,
  firstCommentIndex = 0,
): RecordChange[] {
  const { userId, displayName } = context.actor;
  const comments = events.map((event, eventIndex) =>
    createSystemComment(
      {
        index: firstCommentIndex + eventIndex,
        transactionId: transaction.id,
        body: `${describeEvent(event)} by ${displayName}`,
        event,
      },
      context,
    ),
  );
  return [
    { collection: 'transactions', record: { ...transaction, updatedBy: userId } },
    ...comments.map((record): RecordChange => ({ collection: 'comments', record })),
  ];
}
