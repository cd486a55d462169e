import { splitIntoChunks } from '@footing/domain/arrays';
import type { Comment } from '@footing/domain/comments/types';
import type { User } from '@footing/domain/users/types';
import { getAdminAuth, getDatabase } from '../core/firebase';
import { decodeQuerySnapshot, getReference } from '../core/records';
import { updateRecord } from '../core/updateRecord';

const BATCH_SIZE = 500;
const FORMER_MEMBER_NAME = 'a former member';

/** The server's own collections that hold one document for a user, under the user's id. */
const USER_STATE_COLLECTIONS = ['signInCodes', 'digestStates', 'reminderStates'];

/** A system comment ends with its author's name, which is the address of a user who has entered none. */
async function redactSystemComments({ id: userId, email }: User): Promise<void> {
  const query = getDatabase()
    .collection('comments')
    .where('authorUserId', '==', userId)
    .where('kind', '==', 'system')
    .select('body');
  const comments = decodeQuerySnapshot<Pick<Comment, 'id' | 'body'>>(await query.get());
  const redactedComments = comments.flatMap(({ id, body }) => {
    const emailIndex = body.toLowerCase().indexOf(email);
    return emailIndex < 0 ? [] : [{ id, body: `${body.slice(0, emailIndex)}${FORMER_MEMBER_NAME}` }];
  });
  for (const chunk of splitIntoChunks(redactedComments, BATCH_SIZE)) {
    await getDatabase().runTransaction(async transaction => {
      chunk.forEach(({ id, body }) => updateRecord(transaction, 'comments', id, { body }));
    });
  }
}

/**
 * Removes what remains of a user whose document is deleted. Safe to repeat.
 * A summary's last message takes its author from the membership, whose trigger recomputes it.
 */
export async function purgeDeletedUser(user: User): Promise<void> {
  await redactSystemComments(user);
  await Promise.all(USER_STATE_COLLECTIONS.map(collection => getReference(collection, user.id).delete()));
  try {
    await getAdminAuth().deleteUser(user.id);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
