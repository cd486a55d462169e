import { shallowEqual } from 'react-redux';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { Membership } from '@footing/domain/companies/types';
import type { MutationContext } from '@footing/domain/mutations';
import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import { OptimisticView } from '../../sync/outbox/OptimisticView';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import { replaceRecords } from '../../sync/replica/mergeRecords';
import type { RootState } from '../createAppStore';
import { mapCollections } from '../replicaReducer';
import {
  selectActiveCompanyId,
  selectDisplayName,
  selectIsOffline,
  selectIsStaff,
  selectUserId,
} from './accountSelectors';
import { createAppSelector } from './createAppSelector';

const selectActor = createAppSelector(
  [selectUserId, selectDisplayName, selectIsStaff],
  (userId, displayName, isStaff): MutationContext['actor'] => ({
    userId,
    displayName,
    role: isStaff ? 'accountant' : 'client',
  }),
);

export const selectOptimisticView = createAppSelector(
  [state => state.replica.recordSets, state => state.outbox.items, selectActiveCompanyId, selectActor],
  (recordSets, items, companyId, actor) =>
    new OptimisticView(
      recordSets,
      items.filter(item => item.companyId === companyId),
      actor,
    ),
);

/** Returns the records that the server will apply `item` to: without the items that were queued after it. */
export function selectViewBeforeItem(state: RootState, item: OutboxItem): OptimisticView {
  const earlierItems = state.outbox.items.filter(
    ({ companyId, createdAt }) => companyId === selectActiveCompanyId(state) && createdAt < item.createdAt,
  );
  return new OptimisticView(state.replica.recordSets, earlierItems, selectActor(state));
}

const recordListSelectors = mapCollections(collection => {
  const selectChangedRecords = createAppSelector(
    [selectOptimisticView],
    view => view.listChangedRecords(collection),
    {
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
  return createAppSelector(
    [state => state.replica.recordSets[collection].records, selectChangedRecords],
    (records, changedRecords) => replaceRecords(collection, records, changedRecords),
  );
});

/**
 * Returns the active company's records with the outbox applied, in the order of `recordOrder.ts`.
 * The array and each record keep their identity until they change.
 */
export function selectRecords<Name extends CollectionName>(
  state: RootState,
  collection: Name,
): RecordsByCollection[Name][] {
  return recordListSelectors[collection](state) as RecordsByCollection[Name][];
}

/** Looks one record up by id, with the outbox applied. A repeated lookup takes constant time. */
export function selectRecord<Name extends CollectionName>(
  state: RootState,
  collection: Name,
  id: string | null | undefined,
): RecordsByCollection[Name] | undefined {
  return id ? selectOptimisticView(state).findRecord(collection, id) : undefined;
}

/** Includes removed members, whose name stays on what they wrote. */
export function selectMember(state: RootState, userId: string | null): Membership | undefined {
  const companyId = selectActiveCompanyId(state);
  return companyId && userId
    ? selectRecord(state, 'memberships', getMembershipId(companyId, userId))
    : undefined;
}

export function selectOwnMembership(state: RootState): Membership | undefined {
  return selectMember(state, selectUserId(state));
}

export const selectCurrentMembers = createAppSelector(
  [state => selectRecords(state, 'memberships')],
  memberships => memberships.filter(membership => membership.removedAt === null),
);

/** Only `complete` means that a missing record does not exist. */
export type LoadStatus = 'loading' | 'offline' | 'error' | 'complete';

/** `priority` covers the records that Home needs, such as open flags; `all` covers the history too. */
export function selectLoadStatus(
  state: RootState,
  collection: CollectionName,
  scope: 'priority' | 'all' = 'all',
): LoadStatus {
  const status = state.replica.statuses[collection];
  const isComplete = scope === 'priority' ? status.isPriorityComplete : status.isComplete;
  // Without an active company, as after a lost membership, no record will arrive.
  if (isComplete || selectActiveCompanyId(state) === null) {
    return 'complete';
  }
  if (status.isRestored && selectIsOffline(state)) {
    return 'offline';
  }
  return status.hasError ? 'error' : 'loading';
}
