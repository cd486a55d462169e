import type { Authorship } from '../mutations';
import { UNCONFIRMED_UPDATED_AT } from '../records/types';
import type { MessageMutations } from './contracts';
import type { Message } from './types';

export function createMessage(
  { messageId, body, attachmentIds }: MessageMutations['createMessage'],
  { companyId, userId, now }: Authorship,
): Message {
  return {
    id: messageId,
    companyId,
    authorUserId: userId,
    body,
    attachmentIds,
    readBy: [userId],
    createdAt: now,
    updatedAt: UNCONFIRMED_UPDATED_AT,
  };
}
