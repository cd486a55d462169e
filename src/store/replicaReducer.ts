import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { COLLECTION_NAMES, type CollectionName } from '@footing/domain/records/collections';
import type { CompanyRecord } from '@footing/domain/records/types';
import { mergeRecords, type RecordSet } from '../sync/replica/mergeRecords';

export interface CollectionStatus {
  /** Everything saved on the phone is in memory, history included. */
  isRestored: boolean;
  /** The server has listed every record that Home needs (see `isPriorityRecord`). */
  isPriorityComplete: boolean;
  /** The server has listed every record, and all are in memory. */
  isComplete: boolean;
  /** The last attempt to synchronize failed. */
  hasError: boolean;
}

export interface CollectionUpdate {
  collection: CollectionName;
  records?: CompanyRecord[];
  isFromListener?: boolean;
  status?: Partial<CollectionStatus>;
}

export interface ReplicaState {
  companyId: string | null;
  recordSets: Record<CollectionName, RecordSet>;
  statuses: Record<CollectionName, CollectionStatus>;
}

export function mapCollections<Value>(
  getValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map(collection => [collection, getValue(collection)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

const initialState: ReplicaState = {
  companyId: null,
  recordSets: mapCollections(() => ({ records: [], tombstonesById: {} })),
  statuses: mapCollections(() => ({
    isRestored: false,
    isPriorityComplete: false,
    isComplete: false,
    hasError: false,
  })),
};

/** Replaces the replica in one step, so that no screen shows one company's records under another's name. */
export const companyActivated = createAction<{ companyId: string | null; updates: CollectionUpdate[] }>(
  'replica/companyActivated',
);

export const collectionUpdated = createAction<CollectionUpdate & { companyId: string }>(
  'replica/collectionUpdated',
);

function applyUpdate(
  state: ReplicaState,
  { collection, records = [], isFromListener, status }: CollectionUpdate,
): ReplicaState {
  const recordSet = mergeRecords(collection, state.recordSets[collection], records, isFromListener);
  return {
    companyId: state.companyId,
    recordSets:
      recordSet === state.recordSets[collection]
        ? state.recordSets
        : { ...state.recordSets, [collection]: recordSet },
    statuses: status
      ? { ...state.statuses, [collection]: { ...state.statuses[collection], ...status } }
      : state.statuses,
  };
}

/** A plain reducer: Immer would traverse and freeze each of up to 100,000 records. */
export function reduceReplica(state: ReplicaState = initialState, action: UnknownAction): ReplicaState {
  if (companyActivated.match(action)) {
    return action.payload.updates.reduce(applyUpdate, {
      ...initialState,
      companyId: action.payload.companyId,
    });
  }
  if (collectionUpdated.match(action) && action.payload.companyId === state.companyId) {
    return applyUpdate(state, action.payload);
  }
  return state;
}
