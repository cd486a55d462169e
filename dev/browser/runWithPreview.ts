import { buildPreviewBundle } from '../preview/previewBundler';
import { getOutputPath } from '../projectPaths';
import { findFreeAddresses } from '../services/ports';
import { startServices } from '../services/startServices';
import { startPreviewBrowser, type PreviewBrowser, type PreviewBrowserOptions } from './startPreviewBrowser';

const LOG_PATH = getOutputPath('browser-emulators.log');

/** Runs `task` with Chromium, the preview and empty services on free ports, and then stops them all. */
export async function runWithPreview(
  { minify, ...browserOptions }: PreviewBrowserOptions & { minify: boolean },
  task: (preview: PreviewBrowser, restartServices: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const addresses = await findFreeAddresses();
  let servicesPromise = startServices({ addresses, logPath: LOG_PATH });
  let preview: PreviewBrowser | undefined;

  async function restartServices(): Promise<void> {
    await (await servicesPromise).stop();
    servicesPromise = startServices({ addresses, logPath: LOG_PATH });
    await servicesPromise;
  }

  try {
    const [services, bundleCode] = await Promise.all([servicesPromise, buildPreviewBundle({ minify })]);
    Object.assign(process.env, services.environment);
    preview = await startPreviewBrowser(addresses, bundleCode, browserOptions);
    await task(preview, restartServices);
  } finally {
    await Promise.all([preview?.stop(), servicesPromise.then(services => services.stop())]);
  }
}
