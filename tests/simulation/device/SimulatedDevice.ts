import path from 'node:path';
import { MINUTE_MS } from '@footing/domain/dates';
import { getErrorDetails, isTransientErrorCode } from '@footing/domain/errors';
import type { User } from '@footing/domain/users/types';
import { waitUntil } from '../../../dev/services/waitUntil';
import { DiskLocalFiles } from '../../../dev/standIns/DiskLocalFiles';
import { FakeConnectivity } from '../../../dev/standIns/FakeConnectivity';
import { FakeLifecycle } from '../../../dev/standIns/FakeLifecycle';
import { MemoryStorage } from '../../../dev/standIns/MemoryStorage';
import { OffsetClock } from '../../../dev/standIns/OffsetClock';
import { PAGE_TIMEOUT_MS } from '../../../src/services/replicaService';
import type { RootState } from '../../../src/store/createAppStore';
import { selectBlockingItem } from '../../../src/store/selectors/outboxSelectors';
import type { OutboxItem } from '../../../src/sync/outbox/OutboxItem';
import { getOutboxPrefix } from '../../../src/sync/storage/storageKeys';
import { removeUnusedFiles } from '../../../src/sync/uploads/removeUnusedFiles';
import type { UserSession } from '../../../src/sync/UserSession';
import { callAdmin } from '../../support/admin/callAdmin';
import type { ActionLog } from '../ActionLog';
import type { Counter } from '../Counter';
import { AppProcess, type ProcessEnvironment } from './AppProcess';
import type { FaultName } from './faultNames';
import type { LossyNetwork } from './LossyNetwork';

/** Covers the app's longest request timeout and the backoff after it. */
export const RECOVERY_TIMEOUT_MS = PAGE_TIMEOUT_MS + MINUTE_MS;

/** One user's phone. */
export class SimulatedDevice implements ProcessEnvironment {
  readonly storage = new MemoryStorage();
  readonly connectivity = new FakeConnectivity();
  readonly lifecycle = new FakeLifecycle();
  readonly clock = new OffsetClock();
  readonly localFiles: DiskLocalFiles;
  process: AppProcess;
  private preparedSession: UserSession | null = null;

  constructor(
    readonly user: User,
    readonly network: LossyNetwork,
    readonly faults: Counter<FaultName>,
    readonly actionLog: ActionLog,
    readonly temporaryDirectory: string,
  ) {
    this.localFiles = new DiskLocalFiles(path.join(temporaryDirectory, user.id), () => network.isReachable());
    this.connectivity.subscribe(isConnected => network.setReachable(isConnected));
    this.process = new AppProcess(this);
  }

  get state(): RootState {
    return this.process.store.getState();
  }

  /** Null while the app is not running or shows Sign-in. */
  get session(): UserSession | null {
    return this.process.termination ? null : this.process.sessions.currentSession;
  }

  get canReachServer(): boolean {
    return this.network.isReachable() && !this.network.isTokenExpired;
  }

  /** Whether the item is failed or blocked, and so waits for Retry or Discard. */
  isItemSuspended(item: OutboxItem): boolean {
    return item.status === 'failed' || selectBlockingItem(this.state, item.id) !== undefined;
  }

  /** The items that the app must send without the user's help. */
  listQueuedItems(): OutboxItem[] {
    return this.state.outbox.items.filter(item => !this.isItemSuspended(item));
  }

  listStoredOutboxKeys(): string[] {
    return [...this.storage.entries.keys()].filter(key => key.startsWith(getOutboxPrefix(this.user.id)));
  }

  /** Starts the app unless it is running, and signs in if that is needed and possible. */
  async openApp(): Promise<void> {
    if (this.process.termination) {
      await this.process.termination;
      this.process = new AppProcess(this);
    }
    await this.process.waitForTask(this.prepareSession(this.process));
  }

  /** Selects the company, and resolves when all of its collections have loaded. */
  async openCompany(companyId: string): Promise<void> {
    await waitUntil(
      async () => {
        await this.openApp();
        const { account, replica } = this.state;
        if (
          replica.companyId !== companyId &&
          account.summaries?.some(summary => summary.companyId === companyId)
        ) {
          await this.session?.selectCompany(companyId);
        }
        return (
          replica.companyId === companyId &&
          Object.values(replica.statuses).every(status => status.isComplete)
        );
      },
      { timeoutMs: RECOVERY_TIMEOUT_MS, description: `userId=${this.user.id} loads companyId=${companyId}` },
    ).catch(cause => {
      const { session, connection, account, replica } = this.state;
      const companyIds = account.summaries?.map(summary => summary.companyId);
      const state = { session, connection, companyIds, ...replica, recordSets: undefined };
      throw new Error(`The company did not load, with state=${JSON.stringify(state)}`, { cause });
    });
  }

  private async prepareSession({ sessions, store }: AppProcess): Promise<void> {
    if (store.getState().session.status === 'restoring') {
      this.observeStore(store);
      await sessions.restoreSession();
      sessions.startSync();
    }
    if (!sessions.currentSession && this.canReachServer) {
      await sessions.signIn(await callAdmin('createCustomToken', this.user.id)).catch(error => {
        if (!isTransientErrorCode(getErrorDetails(error).code)) {
          throw error;
        }
      });
    }
    // The screens run this clean-up at the start of a session. It must keep the file of every unsent upload.
    if (sessions.currentSession && sessions.currentSession !== this.preparedSession) {
      this.preparedSession = sessions.currentSession;
      await removeUnusedFiles({ localFiles: this.localFiles, userId: this.user.id }, this.storage);
    }
  }

  private observeStore(store: AppProcess['store']): void {
    let previousState = store.getState();
    store.subscribe(() => {
      const state = store.getState();
      if (state.session.endReason === 'expired' && previousState.session.endReason === null) {
        this.faults.countEvent('sessionExpiry');
      }
      if (state.outbox.items !== previousState.outbox.items) {
        state.outbox.items
          .filter(item => this.isItemSuspended(item))
          .forEach(item => this.actionLog.setFlag(item.id, 'wasSuspended'));
      }
      previousState = state;
    });
  }
}
