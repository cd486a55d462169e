import { getReplicasPrefix } from '../../src/sync/storage/storageKeys';
import { openDevice, readDeviceState, type DeviceState } from '../browser/openDevice';
import { signIn } from '../browser/signIn';
import type { PreviewBrowser } from '../browser/startPreviewBrowser';
import { waitForSavedReplica } from '../browser/waitForSavedReplica';
import type { DemoData } from '../seed/buildDemoData';
import { TEST_LOGINS, type LoginName } from '../seed/testLogins';
import { reportFailure } from './reportFailure';

const SYNC_QUIET_MS = 1500;

/** Signs `login` in on a new phone and returns what the phone has saved, or null after reporting a failure. */
export async function prepareDeviceState(
  preview: PreviewBrowser,
  demo: DemoData,
  login: LoginName,
): Promise<DeviceState | null> {
  const device = await openDevice(preview);
  try {
    await device.launchApp();
    await signIn(device, TEST_LOGINS[login].email);
    if (login === 'client') {
      await device.pressControl(demo.northwind.company.name);
      await waitForSavedReplica(device, demo.users.client.id, demo.northwind.company.id);
    }
    await device.waitUntilStable(SYNC_QUIET_MS);
    return await readDeviceState(device);
  } catch (error) {
    await reportFailure(device, `sign-in-as-${login}`, error);
    return null;
  } finally {
    await device.page.close();
  }
}

export function removeSavedRecords(state: DeviceState, demo: DemoData): DeviceState {
  const prefixes = Object.values(demo.users).map(user => getReplicasPrefix(user.id));
  const entries = Object.entries(state.storageEntries).filter(
    ([key]) => !prefixes.some(prefix => key.startsWith(prefix)),
  );
  return { ...state, storageEntries: Object.fromEntries(entries) };
}
