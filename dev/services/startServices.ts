import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { startObjectStore } from '../objectStore/startObjectStore';
import { getOutputPath } from '../projectPaths';
import { requireFreePorts } from './ports';
import { requirePrerequisites } from './requirePrerequisites';
import type { ServiceAddresses } from './ServiceAddresses';
import { buildEnvironment, buildSecrets, buildSettings } from './settings';
import { startEmulators } from './startEmulators';
import { startMailInbox } from './startMailInbox';
import { writeEmulatorProject } from './writeEmulatorProject';

const DEFAULT_LOG_PATH = getOutputPath('emulators.log');

export interface ServiceOptions {
  addresses: ServiceAddresses;
  /** Rebuilds and reloads the functions when their source changes. */
  watch?: boolean;
  /** Receives the output of the emulators, which includes the functions' logs. */
  logPath?: string;
}

export interface Services {
  addresses: ServiceAddresses;
  /** Assign it to `process.env` to use firebase-admin or the code in functions/src against these services. */
  environment: Record<string, string>;
  logPath: string;
  /** Stops the services and deletes their data. They also end with this process. */
  stop: () => Promise<void>;
}

/** Starts the Auth, Firestore and Functions emulators, the mail inbox and the object store, all empty. */
export async function startServices({
  addresses,
  watch = false,
  logPath = DEFAULT_LOG_PATH,
}: ServiceOptions): Promise<Services> {
  await requirePrerequisites();
  await requireFreePorts({ ...addresses.ports });

  const serviceDirectory = await mkdtemp(path.join(tmpdir(), 'footing-'));
  const cleanupSteps = [(): Promise<void> => rm(serviceDirectory, { recursive: true, force: true })];
  let cleanupPromise: Promise<void> | undefined;

  async function runCleanupSteps(): Promise<void> {
    for (const runStep of cleanupSteps.toReversed()) {
      await runStep();
    }
  }

  try {
    const buildContext = await bundleFunctions(await writeEmulatorProject(serviceDirectory, addresses));
    cleanupSteps.push(() => buildContext.dispose());
    if (watch) {
      await buildContext.watch();
    }

    const mailInbox = await startMailInbox(addresses, path.join(serviceDirectory, 'mail'));
    cleanupSteps.push(() => mailInbox.stop());

    const objectStore = await startObjectStore({
      port: addresses.ports.objectStore,
      directory: path.join(serviceDirectory, 'objects'),
      accessKeyId: buildSettings(addresses).OBJECT_STORE_ACCESS_KEY_ID,
      secretAccessKey: buildSecrets(addresses).OBJECT_STORE_SECRET_ACCESS_KEY,
    });
    cleanupSteps.push(() => objectStore.stop());

    const emulators = await startEmulators({ addresses, serviceDirectory, logPath });
    cleanupSteps.push(() => emulators.stop());
  } catch (error) {
    await runCleanupSteps();
    throw error;
  }

  return {
    addresses,
    environment: buildEnvironment(addresses),
    logPath,
    stop: () => (cleanupPromise ??= runCleanupSteps()),
  };
}
