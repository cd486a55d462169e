import type { KeyValueStorage } from '../../src/platform/device';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import type { DeviceSettings } from './deviceSettings';

declare global {
  interface Window {
    /** Set by the preview server's `/serviceAddresses.js`. */
    serviceAddresses: ServiceAddresses;
    /** Entries to store before the app starts, set by `openDevice`. */
    initialStorageEntries?: Record<string, string>;
    /** Lets the panel and Playwright operate the stand-ins. */
    previewDevice: {
      storage: KeyValueStorage;
      changeSettings(changes: Partial<DeviceSettings>): void;
      openLink(url: string): void;
    };
    /** Set by PDF.js when its script has run. */
    pdfjsLib: typeof import('pdfjs-dist');
  }
}
