import type { Links } from '../../src/platform/device';
import { Emitter } from './Emitter';

export class FakeLinks extends Emitter<string> implements Links {
  initialUrl: string | null = null;
  /** The URLs that the app asked the system to open. */
  readonly openedUrls: string[] = [];

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;

  openUrl = async (url: string): Promise<void> => {
    this.openedUrls.push(url);
  };

  /** Delivers a link to the running app. */
  receiveUrl(url: string): void {
    this.emitValue(url);
  }
}
