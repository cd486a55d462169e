import type { EpochMs } from '@footing/domain/records/types';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** False only when the system reports no network. A captive portal counts as connected. */
  isConnected(): boolean;
  /** Reports each change of `isConnected`, and each move to another type of network. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` means visible without input focus, as in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Links {
  /** The `footing://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each `footing://` URL opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
}

export interface Clock {
  getTime(): EpochMs;
}

export interface Haptics {
  playSuccess(): void;
  playError(): void;
  playSelection(): void;
}

export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode';

export interface Biometrics {
  /** Null when the phone has neither biometrics nor a passcode. */
  getUnlockMethod(): Promise<UnlockMethod | null>;
  /** Resolves false when the user cancels or fails. Falls back to the passcode. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Keeps the app's content out of the system's app-switcher snapshot. */
  setSnapshotHidden(isHidden: boolean): void;
}
