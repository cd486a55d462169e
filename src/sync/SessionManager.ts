import type { Unsubscribe } from '../platform/device';
import type { AppStore } from '../store/createAppStore';
import { sessionEnded, sessionStarted } from '../store/sessionSlice';
import { SerialQueue } from './SerialQueue';
import { removeUserCopies } from './serverCopies';
import type { SyncDependencies } from './SessionContext';
import { getUserDirectory, SESSION_KEY } from './storage/storageKeys';
import { readValue, removeMatchingValues, removeValues, writeValues } from './storage/storedValues';
import { UserSession } from './UserSession';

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
        this.store.dispatch(sessionEnded({ hasExpired: false }));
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
    await this.transitionQueue.runTask(async () => this.currentSession?.stopSession());
  }

  private async applyAuthState(): Promise<void> {
    const session = this.currentSession;
    if (session?.userId === this.authUserId) {
      session.connectToServer();
    } else if (session) {
      await this.closeSession(session, { hasExpired: true });
    }
  }

  private async openSession(userId: string): Promise<UserSession> {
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
        await this.closeSession(session, { hasExpired: true });
      }
    });
  }

  private async eraseSession(session: UserSession): Promise<void> {
    const userDirectory = getUserDirectory(session.userId);
    await this.closeSession(session, { hasExpired: false });
    await removeMatchingValues(this.dependencies.storage, key => key.startsWith(`${userDirectory}/`));
    await this.dependencies.localFiles.removePath(userDirectory);
  }

  private async closeSession(session: UserSession, reason: { hasExpired: boolean }): Promise<void> {
    await session.stopSession();
    this.currentSession = null;
    this.store.dispatch(sessionEnded(reason));
    // Firebase reports a deleted account like an expired credential, so no copy outlives its session.
    // SESSION_KEY is removed afterwards, so that the next launch repeats an interrupted removal.
    await removeUserCopies({ ...this.dependencies, userId: session.userId }).catch(() => undefined);
    await removeValues(this.dependencies.storage, [SESSION_KEY]);
    await this.dependencies.backend.auth.signOut();
  }
}
