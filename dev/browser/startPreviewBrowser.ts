import type { BrowserContext } from 'playwright-core';
import { startPreviewServer } from '../preview/startPreviewServer';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import { launchChromium } from './launchChromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const STEP_TIMEOUT_MS = 20_000;

export interface PreviewBrowserOptions {
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
}

/** Chromium with a production build of the preview to open. Each tab is its own phone. */
export interface PreviewBrowser {
  addresses: ServiceAddresses;
  context: BrowserContext;
  /** Opens another window. A window paints its background tabs only once a second. */
  createContext(): Promise<BrowserContext>;
  stop(): Promise<void>;
}

export async function startPreviewBrowser(
  addresses: ServiceAddresses,
  bundleCode: string,
  options: PreviewBrowserOptions = {},
): Promise<PreviewBrowser> {
  const browser = await launchChromium();
  const server = await startPreviewServer(addresses, bundleCode);

  async function createContext(): Promise<BrowserContext> {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: PHONE_VIEWPORT,
      locale: 'en-US',
      ...options,
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    // tsx wraps named functions in this helper, also those that `page.evaluate` sends to the page.
    await context.addInitScript('globalThis.__name = target => target;');
    return context;
  }

  return {
    addresses,
    context: await createContext(),
    createContext,
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
