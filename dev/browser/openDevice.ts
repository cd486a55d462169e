import { DEVICE_ID_KEY, DEVICE_SETTINGS_KEY, type DeviceSettings } from '../preview/deviceSettings';
import { PreviewDevice } from './PreviewDevice';
import type { PreviewBrowser } from './startPreviewBrowser';

/** What a phone has saved: the session, and the app's key-value storage. Files are left out. */
export interface DeviceState {
  sessionEntries: Record<string, string>;
  storageEntries: Record<string, string>;
}

export interface DeviceOptions {
  state?: DeviceState;
  settings?: Partial<DeviceSettings>;
}

export function readDeviceState(device: PreviewDevice): Promise<DeviceState> {
  return device.page.evaluate(async () => {
    const { storage } = window.previewDevice;
    return {
      sessionEntries: { ...sessionStorage },
      storageEntries: (await storage.getMany(await storage.getAllKeys())) as Record<string, string>,
    };
  });
}

async function openTab(preview: PreviewBrowser, state: Partial<DeviceState>): Promise<PreviewDevice> {
  const page = await preview.context.newPage();
  await page.addInitScript(({ sessionEntries, storageEntries }) => {
    // The script also runs on each relaunch, which must find what the app has saved since.
    if (location.protocol === 'http:' && sessionStorage.length === 0) {
      Object.assign(sessionStorage, sessionEntries);
      window.initialStorageEntries = storageEntries;
    }
  }, state);
  return new PreviewDevice(page, preview.addresses);
}

/** Opens a new phone in its own tab. The app starts with `launchApp`. */
export function openDevice(
  preview: PreviewBrowser,
  { state, settings = {} }: DeviceOptions = {},
): Promise<PreviewDevice> {
  return openTab(preview, {
    sessionEntries: {
      ...state?.sessionEntries,
      [DEVICE_ID_KEY]: crypto.randomUUID(),
      [DEVICE_SETTINGS_KEY]: JSON.stringify(settings),
    },
    storageEntries: state?.storageEntries,
  });
}

/** Closes the tab and opens the same phone in a new process, which has compiled none of the app's code. */
export async function reopenDevice(preview: PreviewBrowser, device: PreviewDevice): Promise<PreviewDevice> {
  const sessionEntries = await device.page.evaluate(() => ({ ...sessionStorage }));
  await device.page.close();
  return openTab(preview, { sessionEntries });
}
