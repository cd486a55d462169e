import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cleanupAsync } from '@testing-library/react-native';
import { NetworkProxy } from '../../dev/standIns/NetworkProxy';
import { getTestAddresses } from './environment';
import { subscribeToCorruptStreams } from './subscribeToCorruptStreams';
import { TestDevice } from './TestDevice';

const createdDevices: TestDevice[] = [];

// After a network change, the app reopens its streams at once.
subscribeToCorruptStreams(() => {
  createdDevices
    .filter(device => device.network.isReachable())
    .forEach(device => device.connectivity.reportNetworkChange());
});

afterEach(async () => {
  // The app must stop using Firebase before its device deletes the Firebase app.
  await cleanupAsync();
  await Promise.all(createdDevices.splice(0).map(device => device.releaseResources()));
});

/** Returns a signed-out phone that reaches the emulators over a network of its own. It lasts for one test. */
export async function createTestDevice(): Promise<TestDevice> {
  const network = new NetworkProxy();
  const addresses = getTestAddresses();
  for (const serviceName of ['auth', 'firestore', 'functions'] as const) {
    addresses.ports[serviceName] = await network.forwardPort(addresses.ports[serviceName]);
  }
  const device = new TestDevice(network, addresses, await mkdtemp(path.join(tmpdir(), 'footing-device-')));
  createdDevices.push(device);
  return device;
}
