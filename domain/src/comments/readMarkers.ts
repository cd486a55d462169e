import type { Membership } from '../companies/types';
import type { EpochMs } from '../records/types';

/** The most ids that one read-marker mutation carries. */
export const MAX_READ_MARKER_COUNT = 200;

/** A user comment or a message. */
interface ReadableRecord {
  readBy: string[];
  createdAt: EpochMs;
}

/** What was written before a member's invitation is not unread for them. */
export function isUnreadBy(
  record: ReadableRecord,
  member: Pick<Membership, 'userId' | 'invitedAt'>,
): boolean {
  return record.createdAt >= member.invitedAt && !record.readBy.includes(member.userId);
}

/** Returns the new version of each record that `userId` had not read. */
export function markAsRead<Readable extends ReadableRecord>(records: Readable[], userId: string): Readable[] {
  return records
    .filter(record => !record.readBy.includes(userId))
    .map(record => ({ ...record, readBy: [...record.readBy, userId] }));
}
