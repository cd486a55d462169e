import type { PreviewDevice } from '../browser/PreviewDevice';
import type { DeviceSettings } from '../preview/deviceSettings';
import type { DemoData } from '../seed/buildDemoData';
import type { LoginName } from '../seed/testLogins';

export interface SceneContext {
  device: PreviewDevice;
  demo: DemoData;
  /** Saves the screen in every variant. A scene that captures several times names each capture. */
  capture(captureName?: string): Promise<void>;
}

/** Each scene starts from the unchanged demo data, on a phone of its own that has just launched the app. */
export interface Scene {
  /** In kebab-case, and unique within its file. */
  name: string;
  /** `client` starts in Northwind Labs, and `accountant` in Fern Health, the first company by name. */
  login: LoginName | 'signedOut';
  settings?: Partial<DeviceSettings>;
  /** Starts without saved company records, and with Firestore unanswered (`held`) or no network. */
  firstLoad?: 'held' | 'offline';
  /** Adds or edits records of `demo`, which are stored before the app starts. */
  changeData?(demo: DemoData): unknown;
  run(context: SceneContext): Promise<void>;
}
