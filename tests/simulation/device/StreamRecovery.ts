import { selectSummaries } from '../../../src/store/selectors/accountSelectors';
import { queryRecords, updateRecord } from '../../support/records';
import { subscribeToCorruptStreams } from '../../support/subscribeToCorruptStreams';
import { Counter } from '../Counter';
import type { SimulatedDevice } from './SimulatedDevice';

const RECONNECT_INTERVAL_MS = 15_000;

/** Repairs the phones' listen streams after faults of the Firestore emulator, and counts each cause. */
export class StreamRecovery {
  readonly causes = new Counter(['corruptStream', 'slowConvergence', 'ignoredSummary']);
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
      for (const device of this.devices) {
        device.network.dropConnections();
        // The next interval repeats a write that the emulator fails.
        this.rewriteIgnoredSummaries(device).catch(() => undefined);
      }
    }, RECONNECT_INTERVAL_MS);
    return convergence.finally(() => clearInterval(timer));
  }

  /**
   * The SDK confirms a deletion with a listener of its own. If the emulator does not report a summary's
   * re-creation to that one, the SDK dates the deletion later, and ignores the summary until its next write.
   */
  private async rewriteIgnoredSummaries(device: SimulatedDevice): Promise<void> {
    for (const { id } of await queryRecords('companySummaries', { userId: device.user.id })) {
      if (!selectSummaries(device.state).some(summary => summary.id === id)) {
        this.causes.countEvent('ignoredSummary');
        await updateRecord('companySummaries', id, {});
      }
    }
  }
}
