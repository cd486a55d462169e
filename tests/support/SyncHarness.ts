import { buildCompanySummary, buildUser, generateId } from '../../dev/fixtures/builders';
import { FakeConnectivity } from '../../dev/standIns/FakeConnectivity';
import { FakeLifecycle } from '../../dev/standIns/FakeLifecycle';
import { MemoryStorage } from '../../dev/standIns/MemoryStorage';
import { OffsetClock } from '../../dev/standIns/OffsetClock';
import { createAppStore } from '../../src/store/createAppStore';
import { selectRecords } from '../../src/store/selectors/recordSelectors';
import { SessionManager } from '../../src/sync/SessionManager';
import { FakeBackend } from './FakeBackend';

/** Runs the timers that are due within `durationMs`, and every promise callback. Needs Jest's fake timers. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function buildCommentMutation(todoId, body = 'Here it is') {
  return { type: 'createComment', payload: { commentId: generateId(), todoId, body, attachmentIds: [] } };
}

/** The sync code of one phone, without screens, against a FakeBackend. Its user is a client of one company. */
export class SyncHarness {
  backend = new FakeBackend();
  storage = new MemoryStorage();
  connectivity = new FakeConnectivity();
  lifecycle = new FakeLifecycle();
  clock = new OffsetClock();
  localFiles = {
    removePath: jest.fn(async () => {}),
    removeTemporaryFiles: jest.fn(async () => {}),
    cancelDownloads: async () => {},
    listDirectory: async () => [],
  };
  user = buildUser();
  summary = buildCompanySummary({ userId: this.user.id, role: 'client' });
  companyId = this.summary.companyId;

  constructor() {
    this.backend.users = [this.user];
    this.backend.summaries = [this.summary];
  }

  get state() {
    return this.store.getState();
  }

  get session() {
    return this.sessions.currentSession;
  }

  get outboxItems() {
    return this.state.outbox.items;
  }

  listRecords(collection) {
    return selectRecords(this.state, collection);
  }

  /** Ends the running process, if any, and starts one up to its first paint. */
  async restartUntilFirstPaint() {
    await this.sessions?.stopSync();
    const { backend, storage, connectivity, lifecycle, clock, localFiles } = this;
    this.store = createAppStore();
    this.sessions = new SessionManager(
      {
        backend,
        storage,
        connectivity,
        lifecycle,
        clock,
        localFiles,
        scheduleAfterPaint: task => setTimeout(task, 0),
      },
      this.store,
    );
    await this.sessions.restoreSession();
  }

  async restartApp() {
    await this.restartUntilFirstPaint();
    this.sessions.startSync();
    await advanceTime();
  }

  async signIn(user = this.user) {
    if (!this.sessions) {
      await this.restartApp();
    }
    await this.sessions.signIn(user.id);
    await advanceTime();
  }

  async setConnected(isConnected) {
    this.backend.isReachable = isConnected;
    this.connectivity.setConnected(isConnected);
    await advanceTime();
  }

  async enqueueMutations(...mutations) {
    await this.session.enqueueMutations(mutations);
    await advanceTime();
  }
}
