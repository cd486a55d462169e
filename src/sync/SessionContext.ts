import type { UnknownAction } from '@reduxjs/toolkit';
import type { EpochMs } from '@footing/domain/records/types';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Backend } from '../services/Backend';
import type { RootState } from '../store/createAppStore';

export type SyncDependencies = Pick<
  AppDependencies,
  'storage' | 'connectivity' | 'lifecycle' | 'clock' | 'fileStore' | 'localFiles'
> & {
  backend: Backend;
  /** Defers work that would delay the frame that shows the user's action. */
  scheduleAfterPaint: (task: () => void) => void;
};

/** What the parts of one user's session share. */
export interface SessionContext extends SyncDependencies {
  userId: string;
  getState: () => RootState;
  /** Does nothing once the session has stopped, so a late response never reaches the next user. */
  dispatch: (action: UnknownAction) => void;
  /** Returns to Sign-in and keeps the user's unsent work. */
  expireSession: () => void;
  /** Reopens Firestore's streams and the replica's listeners, if the server is reachable. */
  reportStalledStream: () => void;
}

/** Returns the phone's time, corrected by its last known offset from the server's. */
export function estimateServerTime({ clock, getState }: SessionContext): EpochMs {
  return clock.getTime() + getState().account.serverTimeOffsetMs;
}
