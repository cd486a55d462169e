import { subscribeToCorruptStreams } from '../../support/subscribeToCorruptStreams';
import { Counter } from '../Counter';
import type { SimulatedDevice } from './SimulatedDevice';

const RECONNECT_INTERVAL_MS = 15_000;

/** Reopens the phones' listen streams after faults of the Firestore emulator, and counts each cause. */
export class StreamRecovery {
  readonly causes = new Counter(['corruptStream', 'slowConvergence']);
  private devices: SimulatedDevice[] = [];

  constructor() {
    subscribeToCorruptStreams(() => {
      this.causes.countEvent('corruptStream');
      this.devices
        .filter(device => device.canReachServer)
        .forEach(device => device.connectivity.reportNetworkChange());
    });
  }

  setDevices(devices: SimulatedDevice[]): void {
    this.devices = devices;
  }

  /**
   * The emulator does not report a write that commits while it adds a listener. After a dropped connection the
   * SDK sends its queries again. The app takes no part, so a missing listener or a wrong cursor still fails.
   */
  async reconnectUntilSettled<Result>(convergence: Promise<Result>): Promise<Result> {
    const timer = setInterval(() => {
      this.causes.countEvent('slowConvergence');
      this.devices.forEach(device => device.network.dropConnections());
    }, RECONNECT_INTERVAL_MS);
    return convergence.finally(() => clearInterval(timer));
  }
}
