import type { RecordChange } from '@footing/domain/records/collections';
import type { EpochMs } from '@footing/domain/records/types';
import { companyActivated } from '../../store/replicaReducer';
import { SerialQueue } from '../SerialQueue';
import { removeCompanyCopies } from '../serverCopies';
import type { SessionContext } from '../SessionContext';
import { getReplicasPrefix } from '../storage/storageKeys';
import { CompanyReplica } from './CompanyReplica';
import { InactiveReplica } from './InactiveReplica';

/** Holds the replica of the active company. The other companies' replicas stay in storage. */
export class ReplicaManager {
  private activeReplica: CompanyReplica | null = null;
  /** Only the last one is kept, which bounds the memory and serves a run of items for one company. */
  private inactiveReplica: InactiveReplica | null = null;
  private readonly activationQueue = new SerialQueue();
  private latestServerTime: EpochMs | null = null;
  private isStarted = false;

  constructor(private readonly context: SessionContext) {}

  /** Calls `onActivated` and resolves when the company's priority records are in the store. */
  activateCompany(companyId: string | null, onActivated?: () => void): Promise<void> {
    return this.activationQueue.runTask(async () => {
      if (companyId !== (this.activeReplica?.companyId ?? null)) {
        await this.activeReplica?.stopSync();
        this.activeReplica = null;
        this.inactiveReplica = null;
        const replica = companyId === null ? null : new CompanyReplica(this.context, companyId);
        const updates = (await replica?.restorePriorityRecords()) ?? [];
        this.activeReplica = replica;
        this.context.dispatch(companyActivated({ companyId, updates }));
        if (this.isStarted) {
          this.context.scheduleAfterPaint(() => this.syncActiveReplica());
        }
      }
      onActivated?.();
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

  /** A company switch waits for this, because a stopped replica would drop `changes`. */
  applyChanges(companyId: string, changes: RecordChange[]): Promise<void> {
    return this.activationQueue.runTask(() => this.getReplica(companyId).applyChanges(changes));
  }

  /** Deletes the saved replica and the downloaded files of every company that is not in `companyIds`. */
  removeOtherReplicas(companyIds: Set<string>): Promise<void> {
    return this.activationQueue.runTask(async () => {
      this.inactiveReplica = null;
      for (const companyId of await this.listSavedCompanyIds()) {
        if (!companyIds.has(companyId)) {
          // A file that cannot be removed now is removed at the next launch or with the session.
          await removeCompanyCopies(this.context, companyId).catch(() => undefined);
        }
      }
    });
  }

  stopSync(): Promise<void> {
    this.isStarted = false;
    void this.activeReplica?.stopSync();
    return this.activateCompany(null);
  }

  private getReplica(companyId: string): CompanyReplica | InactiveReplica {
    if (this.activeReplica?.companyId === companyId) {
      return this.activeReplica;
    }
    if (this.inactiveReplica?.companyId !== companyId) {
      this.inactiveReplica = new InactiveReplica(this.context, companyId);
    }
    return this.inactiveReplica;
  }

  private async listSavedCompanyIds(): Promise<Set<string>> {
    const prefix = getReplicasPrefix(this.context.userId);
    const keys = (await this.context.storage.getAllKeys()).filter(key => key.startsWith(prefix));
    return new Set(keys.map(key => key.slice(prefix.length, key.indexOf('/', prefix.length))));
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
