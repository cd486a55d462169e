import type { Authorship } from '../mutations';
import { UNCONFIRMED_UPDATED_AT } from '../records/types';
import type { TodoMutations } from '../todos/contracts';
import type { Comment } from './types';

export function createUserComment(
  { commentId, todoId, body, attachmentIds }: TodoMutations['createComment'],
  { companyId, userId, now }: Authorship,
): Comment {
  return {
    id: commentId,
    companyId,
    kind: 'user',
    todoId,
    transactionId: null,
    authorUserId: userId,
    body,
    event: null,
    attachmentIds,
    readBy: [userId],
    createdAt: now,
    updatedAt: UNCONFIRMED_UPDATED_AT,
  };
}
