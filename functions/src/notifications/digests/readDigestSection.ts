import { getMembershipId } from '@footing/domain/companies/membership';
import type { Company, Membership } from '@footing/domain/companies/types';
import { listUnseenActivities, type Activity } from '@footing/domain/notifications/activities';
import type { RecordScreen } from '@footing/domain/notifications/appLinks';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import type { User } from '@footing/domain/users/types';
import { toTimestamp } from '../../core/encodeRecord';
import {
  CompanyRecordReader,
  decodeQuerySnapshot,
  queryCompanyRecords,
  readDocument,
} from '../../core/records';
import type { MailSection } from '../mailSections';
import { buildDigestItems, isSubscribedTo } from './buildDigestItems';

async function readUnseenActivities(
  { companyId, userId }: Membership,
  startTime: EpochMs,
): Promise<Activity[]> {
  async function readChanges<Name extends CollectionName>(
    collection: Name,
  ): Promise<RecordsByCollection[Name][]> {
    // The order matches the replica's, so that both use one index.
    const query = queryCompanyRecords(collection, companyId)
      .where('updatedAt', '>', toTimestamp(startTime))
      .orderBy('updatedAt', 'desc');
    return decodeQuerySnapshot(await query.get());
  }

  const [todos, comments, messages, documents] = await Promise.all([
    readChanges('todos'),
    readChanges('comments'),
    readChanges('messages'),
    readChanges('documents'),
  ]);
  return listUnseenActivities({ todos, comments, messages, documents }, userId, startTime);
}

function listRecordIds(activities: Activity[], screen: RecordScreen): string[] {
  return activities.flatMap(({ target }) => (target.screen === screen ? [target.recordId] : []));
}

/** Returns what `user` should hear of one company's activity after `cursor`, or null if there is nothing. */
export async function readDigestSection(
  user: User,
  companyId: string,
  cursor: EpochMs,
  cutoffTime: EpochMs,
): Promise<MailSection | null> {
  const records = new CompanyRecordReader(companyId);
  const member = await records.findRecord('memberships', getMembershipId(companyId, user.id));
  if (!member || member.removedAt !== null) {
    return null;
  }
  const activities = (await readUnseenActivities(member, Math.max(cursor, member.invitedAt))).filter(
    ({ kind, occurredAt }) =>
      occurredAt <= cutoffTime && isSubscribedTo(kind, member.role, user.notificationSettings),
  );
  if (activities.length === 0) {
    return null;
  }

  const actorIds = activities.map(({ actorUserId }) => getMembershipId(companyId, actorUserId));
  const [company, actors, todos, transactions] = await Promise.all([
    readDocument<Company>('companies', companyId),
    records.findRecords('memberships', actorIds),
    records.findRecords('todos', listRecordIds(activities, 'todo')),
    records.findRecords('transactions', listRecordIds(activities, 'transaction')),
  ]);
  if (!company) {
    return null;
  }
  const items = buildDigestItems(activities, { company, member, actors, todos, transactions, cutoffTime });
  return items.length > 0 ? { companyName: company.name, items } : null;
}
