import type { MutationContext } from '../mutations';
import { UNCONFIRMED_UPDATED_AT } from '../records/types';
import type { Comment } from './types';

interface SystemCommentContent extends Pick<Comment, 'body' | 'event'> {
  /** The position among the comments of one mutation. */
  index: number;
  todoId?: string;
  transactionId?: string;
}

/** The id derives from the mutation's, so the phone's optimistic comment and the server's are one row. */
export function createSystemComment(
  { index, todoId, transactionId, body, event }: SystemCommentContent,
  { mutationId, companyId, actor, now }: MutationContext,
): Comment {
  return {
    // With the user id, a member who reuses another's mutationId cannot overwrite that comment.
    id: `${mutationId}_${actor.userId}_${index}`,
    companyId,
    kind: 'system',
    todoId: todoId ?? null,
    transactionId: transactionId ?? null,
    authorUserId: actor.userId,
    body,
    event,
    attachmentIds: [],
    readBy: [actor.userId],
    createdAt: now,
    updatedAt: UNCONFIRMED_UPDATED_AT,
  };
}
