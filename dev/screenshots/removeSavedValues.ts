import type { PreviewDevice } from '../browser/PreviewDevice';

/** The app notices the removal on its next launch. */
export async function removeSavedValues(device: PreviewDevice, keyPrefix: string): Promise<void> {
  await device.page.evaluate(async prefix => {
    const { storage } = window.previewDevice;
    await storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith(prefix)));
  }, keyPrefix);
}
