import { MINUTE_MS } from '@footing/domain/dates';
import type { EpochMs } from '@footing/domain/records/types';
import type { AppDependencies } from '../platform/AppDependencies';
import type { LifecycleState, Unsubscribe } from '../platform/device';
import type { AppStore } from '../store/createAppStore';

/** The longest stay in a system screen after which the app is still unlocked. */
export const SYSTEM_SCREEN_TIMEOUT_MS = 2 * MINUTE_MS;

/** `covered` hides the content while the app is not in the foreground, and ends without a prompt. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

interface AppLockOptions extends Pick<AppDependencies, 'biometrics' | 'lifecycle' | 'clock'> {
  store: AppStore;
  promptMessage: string;
  /** True on Android, where a picker, share sheet or prompt that the app opens reports `background`. */
  hasExternalSystemScreens: boolean;
}

/** Decides when the optional lock hides the app, and asks the user to unlock it. */
export class AppLock {
  /** Tracked also while the lock is off, so that the order in which storage is restored does not matter. */
  private isAuthenticated = false;
  /** One automatic prompt follows each return, so that cancelling it does not start another. */
  private isPromptDue = true;
  private pendingAuthentication: Promise<boolean> | null = null;
  private systemScreenCount = 0;
  private systemScreenEnteredAt: EpochMs | null = null;
  private status: LockStatus = 'unlocked';
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: AppLockOptions) {}

  startMonitoring(): Unsubscribe {
    const { lifecycle, store } = this.options;
    const subscriptions = [
      lifecycle.subscribe(state => this.handleLifecycleChange(state)),
      store.subscribe(() => this.updateStatus()),
    ];
    this.updateStatus();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  readonly getStatus = (): LockStatus => this.status;

  readonly subscribeToStatus = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Shows the system's prompt and unlocks on success. Concurrent calls share one prompt. */
  authenticateUser(): Promise<boolean> {
    this.isPromptDue = false;
    this.pendingAuthentication ??= this.trackSystemScreen(() => this.promptUser()).then(isConfirmed => {
      this.pendingAuthentication = null;
      // A confirmation that arrives after the user has left the app must not unlock their return.
      if (isConfirmed && !this.isPromptDue) {
        this.isAuthenticated = true;
      }
      this.updateStatus();
      return isConfirmed;
    });
    return this.pendingAuthentication;
  }

  /** Runs `openScreen`, which shows a system screen that the user does not experience as leaving the app. */
  async trackSystemScreen<Result>(openScreen: () => Promise<Result>): Promise<Result> {
    this.systemScreenCount += 1;
    try {
      return await openScreen();
    } finally {
      this.systemScreenCount -= 1;
    }
  }

  private async promptUser(): Promise<boolean> {
    const { biometrics, promptMessage } = this.options;
    try {
      // Removing the passcode takes the passcode, and leaves nothing that could ever unlock the app.
      return (
        (await biometrics.getUnlockMethod()) === null || (await biometrics.authenticateUser(promptMessage))
      );
    } catch {
      return false;
    }
  }

  private handleLifecycleChange(state: LifecycleState): void {
    const { clock, hasExternalSystemScreens } = this.options;
    if (state === 'background' && hasExternalSystemScreens && this.systemScreenCount > 0) {
      this.systemScreenEnteredAt = clock.getTime();
    } else if (state === 'background') {
      this.requireAuthentication();
    } else if (state === 'active' && this.systemScreenEnteredAt !== null) {
      // The user can leave from the system screen, which the app is not told.
      const elapsedMs = clock.getTime() - this.systemScreenEnteredAt;
      this.systemScreenEnteredAt = null;
      if (elapsedMs < 0 || elapsedMs > SYSTEM_SCREEN_TIMEOUT_MS) {
        this.requireAuthentication();
      }
    }
    this.updateStatus();
  }

  private requireAuthentication(): void {
    this.isAuthenticated = false;
    this.isPromptDue = true;
  }

  private computeStatus(): LockStatus {
    const { preferences, session } = this.options.store.getState();
    if (!preferences.isLockEnabled || session.status !== 'signedIn') {
      return 'unlocked';
    }
    if (!this.isAuthenticated) {
      return 'locked';
    }
    return this.options.lifecycle.getState() === 'active' ? 'unlocked' : 'covered';
  }

  private updateStatus(): void {
    const { lifecycle, store } = this.options;
    // A session that starts from Sign-in has just been confirmed by the e-mailed code.
    if (store.getState().session.status === 'signedOut') {
      this.isAuthenticated = true;
    }
    const status = this.computeStatus();
    if (status !== this.status) {
      this.status = status;
      this.listeners.forEach(listener => listener());
    }
    if (status === 'locked' && this.isPromptDue && lifecycle.getState() === 'active') {
      void this.authenticateUser();
    }
  }
}
