import { DomainError } from '@footing/domain/errors';
import type { Mutation } from '@footing/domain/mutations';
import type { EpochMs } from '@footing/domain/records/types';
import { connectionStatusChanged } from '../store/connectionSlice';
import type { AppStore } from '../store/createAppStore';
import { selectActiveCompanyId } from '../store/selectors/accountSelectors';
import { warningRaised } from '../store/warningsSlice';
import { AccountSync } from './account/AccountSync';
import { ConnectionMonitor } from './ConnectionMonitor';
import { DraftStore } from './DraftStore';
import { Outbox } from './outbox/Outbox';
import type { CompanyMutation } from './outbox/OutboxItem';
import { OutboxProcessor } from './outbox/OutboxProcessor';
import { ReplicaManager } from './replica/ReplicaManager';
import { estimateServerTime, type SessionContext, type SyncDependencies } from './SessionContext';

/** Connects the parts that run for one signed-in user. It is used once: restore, start, stop. */
export class UserSession {
  readonly drafts: DraftStore;
  private readonly context: SessionContext;
  private readonly replicas: ReplicaManager;
  private readonly account: AccountSync;
  private readonly outbox: Outbox;
  private readonly processor: OutboxProcessor;
  private readonly connection: ConnectionMonitor;
  private isConnectionStarted = false;
  private isStopped = false;

  constructor(
    readonly userId: string,
    dependencies: SyncDependencies,
    store: AppStore,
    onExpired: () => void,
  ) {
    this.context = {
      ...dependencies,
      userId,
      getState: store.getState,
      dispatch: action => {
        if (!this.isStopped) {
          store.dispatch(action);
        }
      },
      expireSession: () => {
        if (!this.isStopped) {
          onExpired();
        }
      },
      reportStalledStream: () => this.connection.reportStalledStream(),
    };
    this.drafts = new DraftStore(dependencies.storage, userId);
    this.replicas = new ReplicaManager(this.context);
    this.account = new AccountSync(this.context, this.replicas);
    this.outbox = new Outbox(this.context);
    this.processor = new OutboxProcessor(this.context, this.outbox, {
      onConfirmed: async (item, { changes, warning }) => {
        await this.replicas.applyChanges(item.companyId, changes);
        if (warning) {
          this.context.dispatch(warningRaised(warning));
        }
      },
      onUnreachable: () => this.connection.reportFailure(),
      onTimeout: () => this.connection.reportTimeout(),
    });
    this.connection = new ConnectionMonitor(this.context, {
      onConnected: ({ serverTime, offsetMs }) => {
        this.account.updateAccount({ serverTimeOffsetMs: offsetMs });
        this.account.reopenFailedListeners();
        this.replicas.subscribeToServer(serverTime);
        this.processor.resumeSending();
      },
      onDisconnected: () => this.processor.pauseSending(),
      onSynced: () => this.account.updateAccount({ lastSyncedAt: dependencies.clock.getTime() }),
    });
  }

  /** Loads what Home needs from storage, without Firebase. */
  async restoreSavedData(): Promise<void> {
    const storedKeys = await this.context.storage.getAllKeys();
    await Promise.all([
      this.account.restoreAccount(storedKeys),
      this.outbox.restoreItems(storedKeys),
      this.drafts.restoreDrafts(storedKeys),
    ]);
    if (!this.context.connectivity.isConnected()) {
      this.context.dispatch(connectionStatusChanged('offline'));
    }
  }

  /**
   * Call after a sign-in, which finds items only if the server ended the previous session.
   * The mark keeps Sign-in from looping. Set here, it holds also when the storage refuses it.
   */
  markItemsAsRefused(): Promise<void> {
    const itemIds = this.outbox.items.map(item => item.id);
    return this.outbox.updateItems(itemIds, { wasSessionRefused: true });
  }

  /** Loads the rest of the saved records. */
  restoreHistory(): void {
    this.replicas.startSync();
  }

  /** Call once Firebase is signed in as this user. */
  connectToServer(): void {
    if (!this.isConnectionStarted && !this.isStopped) {
      this.isConnectionStarted = true;
      this.connection.startMonitoring();
      this.account.subscribeToServer();
    }
  }

  /** Resolves when no storage write is in progress. */
  async stopSession(): Promise<void> {
    this.isStopped = true;
    this.connection.stopMonitoring();
    this.processor.stopSending();
    await Promise.all([
      this.account.stopSync(),
      this.replicas.stopSync(),
      this.outbox.waitUntilSaved(),
      this.drafts.closeStore(),
    ]);
  }

  /** Resolves when the mutations are saved on the phone. They are accepted together or not at all. */
  async enqueueMutations(
    mutations: Mutation[],
    companyId = selectActiveCompanyId(this.context.getState()),
  ): Promise<void> {
    if (companyId === null) {
      throw new DomainError('not-a-member', `userId=${this.userId} has no active company`);
    }
    await this.enqueueAcrossCompanies(mutations.map(mutation => ({ companyId, mutation })));
  }

  /** Like `enqueueMutations`, for mutations that each name their company. */
  async enqueueAcrossCompanies(mutations: CompanyMutation[]): Promise<void> {
    if (this.isStopped) {
      throw new DomainError('session-expired', `The session of userId=${this.userId} has stopped`);
    }
    await this.outbox.addItems(mutations);
    this.context.scheduleAfterPaint(() => this.processor.sendReadyItems());
  }

  retryItem(itemId: string): Promise<void> {
    return this.processor.retryItem(itemId);
  }

  discardItem(itemId: string): Promise<boolean> {
    return this.processor.discardItem(itemId);
  }

  /** A navigation in `onSelected` renders together with the company's records, and not in a second pass. */
  selectCompany(companyId: string, onSelected?: () => void): Promise<void> {
    return this.account.selectCompany(companyId, onSelected);
  }

  /** Reopens the listeners and retries the outbox. Resolves when the server has answered or failed to. */
  refreshData(): Promise<void> {
    return this.connection.reconnectNow();
  }

  getServerTime(): EpochMs {
    return estimateServerTime(this.context);
  }
}
