import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { getErrorDetails, isTransientErrorCode } from '@footing/domain/errors';
import { createEmulatorFirebase } from '../../../dev/firebase/createEmulatorFirebase';
import type { FirebaseClients } from '../../../src/platform/AppDependencies';
import type { KeyValueStorage } from '../../../src/platform/device';
import type { LocalFiles } from '../../../src/platform/files';
import type { Backend } from '../../../src/services/Backend';
import { createBackend } from '../../../src/services/createBackend';
import { createFileStore } from '../../../src/services/createFileStore';
import { createAppStore } from '../../../src/store/createAppStore';
import type { SyncDependencies } from '../../../src/sync/SessionContext';
import { SessionManager } from '../../../src/sync/SessionManager';
import type { ActionLog } from '../ActionLog';
import type { Counter } from '../Counter';
import type { FaultName } from './faultNames';
import type { LossyNetwork } from './LossyNetwork';

const FRAME_MS = 16;

function scheduleAfterPaint(task: () => void): void {
  setTimeout(task, FRAME_MS);
}

/** What outlives a process. */
export interface ProcessEnvironment extends Omit<
  SyncDependencies,
  'backend' | 'fileStore' | 'scheduleAfterPaint'
> {
  user: { id: string };
  network: LossyNetwork;
  faults: Counter<FaultName>;
  actionLog: ActionLog;
}

/** One run of the app without its screens: the production sync code, with faults injected around it. */
export class AppProcess {
  readonly store = createAppStore();
  readonly sessions: SessionManager;
  /** Set by a kill. It resolves when the Firebase app is deleted. */
  termination: Promise<void> | null = null;
  /** Kills the process when it reaches 0. Each storage write has a kill point before it and one after it. */
  remainingKillPointCount = Infinity;
  private readonly killListeners = new Set<() => void>();
  private readonly getFirebase: () => FirebaseClients;

  constructor(private readonly environment: ProcessEnvironment) {
    const { user, network, connectivity, lifecycle, clock } = environment;
    // The SDK keeps one in-memory persistence for all apps, so it outlives this one as the keychain would.
    const getFirebase = createEmulatorFirebase({
      addresses: network.addresses,
      appName: user.id,
      getPersistence: () => inMemoryPersistence,
    });
    const localFiles = this.wrapLocalFiles(environment.localFiles);
    const storage = this.wrapStorage(environment.storage);
    const backend = this.wrapBackend(createBackend({ getFirebase, connectivity }));
    const fileStore = createFileStore({ getFirebase, connectivity, localFiles });
    this.getFirebase = getFirebase;
    this.sessions = new SessionManager(
      { backend, fileStore, storage, localFiles, connectivity, lifecycle, clock, scheduleAfterPaint },
      this.store,
    );
  }

  /** From now on no storage access or request of this process settles, and the SDK's unsent writes are lost. */
  killProcess(): Promise<void> {
    if (!this.termination) {
      void this.sessions.stopSync();
      this.termination = deleteApp(this.getFirebase().auth.app);
      this.killListeners.forEach(listener => listener());
    }
    return this.termination;
  }

  /** Settles like `task`, or resolves `killed` if the process is killed first. */
  waitForTask<Result>(task: Promise<Result>): Promise<Result | 'killed'> {
    return new Promise((resolve, reject) => {
      const handleKill = (): void => resolve('killed');
      this.killListeners.add(handleKill);
      void task.then(resolve, reject).finally(() => this.killListeners.delete(handleKill));
      if (this.termination) {
        handleKill();
      }
    });
  }

  private async runWhileAlive<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const suspendIfKilled = (): Promise<void> =>
      this.termination ? new Promise(() => {}) : Promise.resolve();
    await suspendIfKilled();
    return runTask().finally(suspendIfKilled);
  }

  private async passKillPoint(): Promise<void> {
    await yieldToEventLoop();
    this.remainingKillPointCount -= 1;
    if (this.remainingKillPointCount === 0) {
      this.environment.faults.countEvent('processKill');
      void this.killProcess();
    }
  }

  private async writeToStorage(applyWrite: () => Promise<void>): Promise<void> {
    await this.runWhileAlive(() => this.passKillPoint());
    await this.runWhileAlive(applyWrite).catch(error => {
      this.environment.faults.countEvent('refusedStorageWrite');
      throw error;
    });
    await this.runWhileAlive(() => this.passKillPoint());
  }

  private sendRequest<Result>(runRequest: () => Promise<Result>): Promise<Result> {
    return this.runWhileAlive(() => this.environment.network.transmitRequest(runRequest));
  }

  private wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getMany: keys => this.runWhileAlive(() => storage.getMany(keys)),
      getAllKeys: () => this.runWhileAlive(() => storage.getAllKeys()),
      setMany: entries => this.writeToStorage(() => storage.setMany(entries)),
      removeMany: keys => this.writeToStorage(() => storage.removeMany(keys)),
    };
  }

  private wrapLocalFiles(localFiles: LocalFiles): LocalFiles {
    const wrappedFiles: LocalFiles = Object.create(localFiles);
    wrappedFiles.uploadRange = upload => this.sendRequest(() => localFiles.uploadRange(upload));
    return wrappedFiles;
  }

  /** Callables are not made lossy here: LossyNetwork intercepts their HTTP requests, also those of FileStore. */
  private wrapBackend(backend: Backend): Backend {
    const { ownerWrites, replica } = backend;
    return {
      ...backend,
      ownerWrites: {
        createRecord: write => this.sendRequest(() => ownerWrites.createRecord(write)),
        updateRecord: write => this.sendRequest(() => ownerWrites.updateRecord(write)),
      },
      replica: {
        ...replica,
        fetchBackfillPage: (...parameters) =>
          this.sendRequest(async () => {
            const page = await replica.fetchBackfillPage(...parameters);
            // The emulator can answer a query with no records while it commits a write to that collection.
            return page.records.length > 0 ? page : replica.fetchBackfillPage(...parameters);
          }),
      },
      callMutation: (name, request) =>
        this.runWhileAlive(() => backend.callMutation(name, request)).catch(error => {
          if (!isTransientErrorCode(getErrorDetails(error).code)) {
            this.environment.actionLog.setFlag(request.mutationId, 'wasRefused');
          }
          throw error;
        }),
    };
  }
}
