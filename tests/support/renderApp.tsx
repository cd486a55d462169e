import { renderAsync, screen } from '@testing-library/react-native';
import type { User } from '@footing/domain/users/types';
import { App } from '../../src/App';
import { createTestDevice } from './createTestDevice';
import { pressText } from './interactions';
import type { TestDevice } from './TestDevice';

type RenderedApp = Awaited<ReturnType<typeof renderAsync>>;

export interface LaunchOptions {
  /** A prepared device whose app is not running. Defaults to a new one. */
  device?: TestDevice;
  /** The company to choose in the picker, for a client of several. */
  companyName?: string;
}

const renderedApps = new WeakMap<TestDevice, RenderedApp>();

/** Starts the app. From then on `screen` queries this device. */
export async function renderApp(device: TestDevice): Promise<void> {
  renderedApps.set(device, await renderAsync(<App dependencies={device.dependencies} />));
}

/** Returns the queries of one device, for a test that runs two apps at once. */
export function getScreen(device: TestDevice): RenderedApp {
  const renderedApp = renderedApps.get(device);
  if (!renderedApp) {
    throw new Error('The app is not running on this device; call renderApp first');
  }
  return renderedApp;
}

/** Ends the app's process. Storage, files and the keychain stay. */
export async function closeApp(device: TestDevice): Promise<void> {
  await getScreen(device).unmountAsync();
  renderedApps.delete(device);
  await device.endProcess();
}

export async function restartApp(device: TestDevice): Promise<void> {
  await closeApp(device);
  await renderApp(device);
}

export async function waitForHome(): Promise<void> {
  await screen.findByRole('tab', { name: /^Home/ });
}

/** Starts the app signed in as `user`, and resolves once Home shows. */
export async function launchAs(user: Pick<User, 'id'>, options: LaunchOptions = {}): Promise<TestDevice> {
  const device = options.device ?? (await createTestDevice());
  await device.signInAs(user);
  await renderApp(device);
  if (options.companyName) {
    await pressText(options.companyName);
  }
  await waitForHome();
  return device;
}
