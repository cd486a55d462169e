import type { AppDependencies } from '../platform/AppDependencies';
import type { Backend } from '../services/Backend';
import { createBackend } from '../services/createBackend';
import { createAppStore, type AppStore } from '../store/createAppStore';
import { scheduleAfterPaint } from '../utils/scheduleAfterPaint';
import { SessionManager } from './SessionManager';

/** The app without its screens. */
export interface Runtime {
  store: AppStore;
  backend: Backend;
  sessions: SessionManager;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const store = createAppStore();
  const backend = createBackend(dependencies);
  return {
    store,
    backend,
    sessions: new SessionManager({ ...dependencies, backend, scheduleAfterPaint }, store),
  };
}
