import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import { subscribeToCorruptStreams } from '../../support/subscribeToCorruptStreams';
import { Counter } from '../Counter';
import type { SimulatedDevice } from './SimulatedDevice';

const PROBE_INTERVAL_MS = 10_000;

/** A read uses the listen stream but none of the app's listeners, so a fault of the app cannot make it hang. */
async function readMissingDocument(firestore: Firestore): Promise<void> {
  await getDocFromServer(doc(firestore, 'todos', randomUUID()));
}

async function isStreamSilent({ process }: SimulatedDevice): Promise<boolean> {
  const { firestore } = process;
  if (!firestore) {
    return false;
  }
  const readResult = process.waitForTask(Promise.allSettled([readMissingDocument(firestore)]));
  const hasTimedOut = await Promise.race([
    readResult.then(() => false),
    delay(PROBE_INTERVAL_MS, true, { ref: false }),
  ]);
  // The end of a session leaves its instance's reads unsettled.
  return hasTimedOut && process.firestore === firestore;
}

/**
 * Reopens the gRPC listen streams that the emulator corrupts. The client reads a corrupt frame's first bytes
 * as a length: it rejects the stream if that length is over its limit, and otherwise waits forever.
 */
export class StreamWatchdog {
  readonly corruptStreams = new Counter(['rejected', 'silent']);
  private devices: SimulatedDevice[] = [];

  constructor() {
    subscribeToCorruptStreams(() => {
      this.corruptStreams.countEvent('rejected');
      this.devices.forEach(device => this.reopenStreams(device));
    });
    void this.runProbes();
  }

  setDevices(devices: SimulatedDevice[]): void {
    this.devices = devices;
  }

  private async runProbes(): Promise<void> {
    while (true) {
      await delay(PROBE_INTERVAL_MS, null, { ref: false });
      this.devices.forEach(device => this.probeStream(device));
    }
  }

  private async probeStream(device: SimulatedDevice): Promise<void> {
    if (device.session && (await isStreamSilent(device))) {
      this.corruptStreams.countEvent('silent');
      this.reopenStreams(device);
    }
  }

  private reopenStreams(device: SimulatedDevice): void {
    if (device.canReachServer) {
      device.connectivity.reportNetworkChange();
    }
  }
}
