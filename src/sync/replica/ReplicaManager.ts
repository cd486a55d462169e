import type { RecordChange } from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import { companyActivated } from '../../store/replicaReducer';
import { SerialQueue } from '../SerialQueue';
import type { SessionContext } from '../SessionContext';
import { getReplicasPrefix } from '../storage/storageKeys';
import { removeMatchingValues } from '../storage/storedValues';
import { CompanyReplica } from './CompanyReplica';

/** Holds the replica of the active company. The other companies' replicas stay in storage. */
export class ReplicaManager {
  private activeReplica: CompanyReplica | null = null;
  private readonly activationQueue = new SerialQueue();
  private latestServerTime: EpochMs | null = null;
  private isStarted = false;

  constructor(private readonly context: SessionContext) {}

  /** Resolves when the company's priority records are in the store. */
  activateCompany(companyId: string | null): Promise<void> {
    return this.activationQueue.runTask(async () => {
      if (companyId === (this.activeReplica?.companyId ?? null)) {
        return;
      }
      await this.activeReplica?.stopSync();
      this.activeReplica = null;
      const replica = companyId === null ? null : new CompanyReplica(this.context, companyId);
      const updates = (await replica?.restorePriorityRecords()) ?? [];
      this.activeReplica = replica;
      this.context.dispatch(companyActivated({ companyId, updates }));
      this.syncActiveReplica();
    });
  }

  startSync(): void {
    this.isStarted = true;
    this.syncActiveReplica();
  }

  subscribeToServer(serverTime: EpochMs): void {
    this.latestServerTime = serverTime;
    this.syncActiveReplica();
  }

  /** Another company's replica receives its changes from its listener, on the next visit. */
  async applyChanges(companyId: string, changes: RecordChange[]): Promise<void> {
    await this.activationQueue.waitUntilIdle();
    if (this.activeReplica?.companyId === companyId) {
      await this.activeReplica.applyChanges(changes);
    }
  }

  /** Deletes the saved replica of every company that is not in `companyIds`. */
  removeOtherReplicas(companyIds: Set<string>): Promise<void> {
    const prefix = getReplicasPrefix(this.context.userId);
    return this.activationQueue.runTask(() =>
      removeMatchingValues(this.context.storage, key => {
        const [companyId = ''] = key.slice(prefix.length).split('/');
        return key.startsWith(prefix) && !companyIds.has(companyId);
      }),
    );
  }

  stopSync(): Promise<void> {
    this.isStarted = false;
    void this.activeReplica?.stopSync();
    return this.activateCompany(null);
  }

  private syncActiveReplica(): void {
    if (!this.isStarted) {
      return;
    }
    void this.activeReplica?.restoreHistory();
    if (this.latestServerTime !== null) {
      void this.activeReplica?.subscribeToServer(this.latestServerTime);
    }
  }
}
