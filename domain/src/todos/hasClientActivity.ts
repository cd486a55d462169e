import type { Comment } from '../comments/types';
import type { Membership } from '../companies/types';
import type { Document } from '../documents/types';

/**
 * Takes one to-do's comments and documents. A submission counts through its system comment, whose author
 * is the client. Only a to-do without client activity can be deleted.
 */
export function hasClientActivity(
  comments: Comment[],
  documents: Document[],
  memberships: Membership[],
): boolean {
  const clientUserIds = new Set(
    memberships.filter(({ role }) => role === 'client').map(({ userId }) => userId),
  );
  return (
    comments.some(comment => clientUserIds.has(comment.authorUserId)) ||
    documents.some(document => clientUserIds.has(document.uploaderId))
  );
}
