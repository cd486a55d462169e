import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordChange,
} from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import { mapCollections, type CollectionUpdate } from '../../store/replicaReducer';
import type { SessionContext } from '../SessionContext';
import { CollectionReplica } from './CollectionReplica';
import { SnapshotTimer } from './SnapshotTimer';

/** The replicas of every collection of one company. */
export class CompanyReplica {
  private readonly replicas: Record<CollectionName, CollectionReplica>;

  constructor(
    context: SessionContext,
    readonly companyId: string,
  ) {
    const snapshotTimer = new SnapshotTimer(context.reportStalledStream);
    this.replicas = mapCollections(
      collection => new CollectionReplica(context, { companyId, collection }, snapshotTimer),
    );
  }

  restorePriorityRecords(): Promise<CollectionUpdate[]> {
    return Promise.all(Object.values(this.replicas).map(replica => replica.restorePriorityRecords()));
  }

  async restoreHistory(): Promise<void> {
    await Promise.all(Object.values(this.replicas).map(replica => replica.restoreHistory()));
  }

  async subscribeToServer(serverTime: EpochMs): Promise<void> {
    await Promise.all(Object.values(this.replicas).map(replica => replica.subscribeToServer(serverTime)));
  }

  async applyChanges(changes: RecordChange[]): Promise<void> {
    await Promise.all(
      COLLECTION_NAMES.map(async collection => {
        const records = changes
          .filter(change => change.collection === collection)
          .map(change => change.record);
        if (records.length > 0) {
          await this.replicas[collection].applyRecords(records);
        }
      }),
    );
  }

  async stopSync(): Promise<void> {
    await Promise.all(Object.values(this.replicas).map(replica => replica.stopSync()));
  }
}
