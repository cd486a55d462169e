import { getErrorDetails } from '@footing/domain/errors';
import type { EpochMs } from '@footing/domain/records/types';
import type { LifecycleState, Unsubscribe } from '../platform/device';
import { connectionStatusChanged, type ConnectionStatus } from '../store/connectionSlice';
import { RetryTimer } from './RetryTimer';
import type { SessionContext } from './SessionContext';

const INITIAL_RESTART_INTERVAL_MS = 45_000;

export interface ServerTimeSample {
  serverTime: EpochMs;
  /** The server's clock minus the phone's. */
  offsetMs: number;
}

export interface ConnectionListener {
  /** The server answered: for the first time, after an outage, or after `reconnectNow`. */
  onConnected: (sample: ServerTimeSample) => void;
  onDisconnected: () => void;
  /** The listeners were current until now. */
  onSynced: () => void;
}

/** Decides whether the app is online. It asks the server, because a captive portal looks connected. */
export class ConnectionMonitor {
  private status: ConnectionStatus = 'connecting';
  private readonly retryTimer = new RetryTimer();
  private subscriptions: Unsubscribe[] = [];
  /** Identifies the only probe whose result counts. */
  private currentProbe: symbol | null = null;
  private wasInBackground = false;
  /** While it runs, a timeout does not restart the streams. */
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private restartIntervalMs = INITIAL_RESTART_INTERVAL_MS;

  constructor(
    private readonly context: SessionContext,
    private readonly listener: ConnectionListener,
  ) {}

  startMonitoring(): void {
    const { connectivity, lifecycle } = this.context;
    this.subscriptions = [
      connectivity.subscribe(() => this.reconnectNow()),
      lifecycle.subscribe(state => this.handleLifecycleChange(state)),
    ];
    void this.reconnectNow();
  }

  stopMonitoring(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.currentProbe = null;
    this.resetTimers();
  }

  async reconnectNow(): Promise<void> {
    this.resetTimers();
    await this.probeServer(true);
  }

  /** Checks whether a failed request means that the server is unreachable. */
  reportFailure(): void {
    if (this.status === 'online' && !this.currentProbe) {
      void this.probeServer(false);
    }
  }

  /** A probe is a callable, which can succeed while a stream delivers nothing, so this always reconnects. */
  reportStalledStream(): void {
    if (this.status === 'online') {
      void this.probeServer(true);
    }
  }

  /** Restarts the streams, at doubling intervals so that a large response on a slow network still arrives. */
  reportTimeout(): void {
    if (this.restartTimer !== undefined) {
      this.reportFailure();
    } else if (this.status === 'online') {
      this.restartTimer = setTimeout(() => (this.restartTimer = undefined), this.restartIntervalMs);
      this.restartIntervalMs *= 2;
      this.reportStalledStream();
    }
  }

  private resetTimers(): void {
    this.retryTimer.resetBackoff();
    clearTimeout(this.restartTimer);
    this.restartTimer = undefined;
    this.restartIntervalMs = INITIAL_RESTART_INTERVAL_MS;
  }

  private handleLifecycleChange(state: LifecycleState): void {
    if (state === 'background') {
      this.wasInBackground = true;
      this.setStatus(this.status);
    } else if (state === 'active' && this.wasInBackground) {
      this.wasInBackground = false;
      void this.reconnectNow();
    }
  }

  private async probeServer(shouldReconnect: boolean): Promise<void> {
    if (this.subscriptions.length === 0) {
      return;
    }
    const probe = Symbol('probe');
    this.currentProbe = probe;
    try {
      const sample = await this.fetchServerTime();
      if (this.currentProbe === probe && shouldReconnect) {
        this.handleConnection(sample);
      }
    } catch (error) {
      if (this.currentProbe === probe) {
        this.handleProbeFailure(error);
      }
    }
    if (this.currentProbe === probe) {
      this.currentProbe = null;
    }
  }

  private async fetchServerTime(): Promise<ServerTimeSample> {
    const { now } = await this.context.backend.callFunction('getServerTime', {});
    // A cold start delays the request and not the response, so the arrival time is the closer estimate.
    return { serverTime: now, offsetMs: now - this.context.clock.getTime() };
  }

  private handleConnection(sample: ServerTimeSample): void {
    // Left alone, the SDK waits about 15 s before it opens a broken stream again.
    if (this.status === 'online') {
      this.context.backend.setNetworkEnabled(false);
    }
    this.context.backend.setNetworkEnabled(true);
    this.retryTimer.resetBackoff();
    this.setStatus('online');
    this.listener.onConnected(sample);
  }

  private handleProbeFailure(error: unknown): void {
    if (getErrorDetails(error).code === 'session-expired') {
      this.context.expireSession();
      return;
    }
    this.context.backend.setNetworkEnabled(false);
    this.setStatus('offline');
    this.listener.onDisconnected();
    if (this.context.connectivity.isConnected()) {
      this.retryTimer.scheduleRetry(() => this.probeServer(true));
    }
  }

  private setStatus(status: ConnectionStatus): void {
    if (this.status === 'online' || status === 'online') {
      this.listener.onSynced();
    }
    this.status = status;
    this.context.dispatch(connectionStatusChanged(status));
  }
}
