import type { Unsubscribe } from '../platform/device';
import type { AppStore } from '../store/createAppStore';
import { endReasonResolved, sessionEnded, sessionStarted } from '../store/sessionSlice';
import { SerialQueue } from './SerialQueue';
import { removeUserCopies } from './serverCopies';
import type { SyncDependencies } from './SessionContext';
import { getUserDirectory, SESSION_KEY } from './storage/storageKeys';
import { readValue, removeMatchingValues, removeValues, writeValues } from './storage/storedValues';
import { UserSession } from './UserSession';

/** The next sign-in waits for this request. */
const ACCOUNT_STATUS_TIMEOUT_MS = 10_000;

/** Starts and ends user sessions. The credential is Firebase's; storage holds only whose data to show. */
export class SessionManager {
  currentSession: UserSession | null = null;
  private readonly transitionQueue = new SerialQueue();
  private unsubscribeFromAuth: Unsubscribe | null = null;
  private authUserId: string | null = null;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly store: AppStore,
  ) {}

  /** Shows the last user's saved data, without Firebase. */
  restoreSession(): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const userId = await readValue<string>(this.dependencies.storage, SESSION_KEY);
      if (userId) {
        await this.openSession(userId);
      } else {
        this.store.dispatch(sessionEnded());
      }
    });
  }

  /** Restores the history and starts Firebase. Call it after the first paint. */
  startSync(): void {
    this.currentSession?.restoreHistory();
    this.unsubscribeFromAuth ??= this.dependencies.backend.auth.subscribeToUserId(userId => {
      this.authUserId = userId;
      void this.transitionQueue.runTask(() => this.applyAuthState());
    });
  }

  signIn(customToken: string): Promise<void> {
    return this.transitionQueue.runTask(async () => {
      const { backend, storage } = this.dependencies;
      const userId = await backend.auth.signIn(customToken);
      this.authUserId = userId;
      await writeValues(storage, { [SESSION_KEY]: userId });
      const session = await this.openSession(userId);
      await session.markItemsAsRefused();
      session.restoreHistory();
      session.connectToServer();
    });
  }

  /** Deletes the user's replicas, outbox, drafts and files. */
  signOut(): Promise<void> {
    const session = this.currentSession;
    return this.transitionQueue.runTask(async () => {
      if (session) {
        await this.eraseSession(session);
      }
    });
  }

  /** The call is part of the transition, so the listener cannot report the deleted user as an expired session. */
  deleteAccount(): Promise<void> {
    const session = this.currentSession;
    return this.transitionQueue.runTask(async () => {
      if (session) {
        await this.dependencies.backend.callFunction('deleteAccount', {});
        await this.eraseSession(session);
      }
    });
  }

  /** Stops all work and keeps all data, as the end of the process would. */
  async stopSync(): Promise<void> {
    this.unsubscribeFromAuth?.();
    this.unsubscribeFromAuth = null;
    void this.currentSession?.stopSession();
    await this.transitionQueue.runTask(async () => {
      await this.currentSession?.stopSession();
      this.dependencies.backend.terminateFirestore();
    });
  }

  private async applyAuthState(): Promise<void> {
    const session = this.currentSession;
    if (session?.userId === this.authUserId) {
      session.connectToServer();
    } else if (session) {
      await this.closeRefusedSession(session);
    }
  }

  private async openSession(userId: string): Promise<UserSession> {
    this.dependencies.backend.resetFirestore();
    const session: UserSession = new UserSession(userId, this.dependencies, this.store, () =>
      this.expireSession(session),
    );
    await session.restoreSavedData();
    this.currentSession = session;
    this.store.dispatch(sessionStarted(userId));
    return session;
  }

  private expireSession(session: UserSession): void {
    void this.transitionQueue.runTask(async () => {
      if (this.currentSession === session) {
        await this.closeRefusedSession(session);
      }
    });
  }

  /** Firebase reports a deleted account like an expired credential, so the server tells them apart. */
  private async closeRefusedSession(session: UserSession): Promise<void> {
    const { userId } = session;
    await this.closeSession(session);
    const { isDeleted } = await this.dependencies.backend
      .callFunction('getAccountStatus', { userId }, { timeoutMs: ACCOUNT_STATUS_TIMEOUT_MS })
      // Unsent work is erased only on the server's answer.
      .catch(() => ({ isDeleted: false }));
    if (isDeleted) {
      await this.eraseUserData(userId);
    }
    this.store.dispatch(endReasonResolved(isDeleted ? 'accountDeleted' : 'expired'));
  }

  /** Shows Sign-in last. The user may then end the process, and the next launch must find no session. */
  private async eraseSession(session: UserSession): Promise<void> {
    await session.stopSession();
    try {
      await this.eraseUserData(session.userId);
      await this.dependencies.backend.auth.signOut();
    } finally {
      await removeValues(this.dependencies.storage, [SESSION_KEY]);
      await this.closeSession(session);
    }
  }

  private async eraseUserData(userId: string): Promise<void> {
    const userDirectory = getUserDirectory(userId);
    await removeMatchingValues(this.dependencies.storage, key => key.startsWith(`${userDirectory}/`));
    await this.dependencies.localFiles.removePath(userDirectory);
  }

  private async closeSession(session: UserSession): Promise<void> {
    await session.stopSession();
    this.currentSession = null;
    this.store.dispatch(sessionEnded());
    // The SDK would otherwise keep this user's unsent writes, and send them after their next sign-in.
    this.dependencies.backend.terminateFirestore();
    // SESSION_KEY is removed after the copies, so that the next launch repeats an interrupted removal.
    await removeUserCopies({ ...this.dependencies, userId: session.userId }).catch(() => undefined);
    await removeValues(this.dependencies.storage, [SESSION_KEY]);
    await this.dependencies.backend.auth.signOut();
  }
}
