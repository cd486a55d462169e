import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pingFunctions } from './pingFunctions';
import { getServiceUrl, type ServiceAddresses } from './ServiceAddresses';
import {
  READY_FILE_NAME,
  spawnFirebaseCli,
  START_TIMEOUT_MS,
  type EmulatorOptions,
} from './spawnFirebaseCli';
import { waitUntil } from './waitUntil';

const STOP_TIMEOUT_MS = 10_000;

async function readJavaProcessId(addresses: ServiceAddresses): Promise<number> {
  const response = await fetch(`${getServiceUrl(addresses, 'hub')}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  return firestore.pid;
}

/** A negative `processId` names a process group. */
function killProcess(processId: number): void {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

export async function startEmulators(options: EmulatorOptions): Promise<{ stop: () => Promise<void> }> {
  const { addresses, serviceDirectory, logPath } = options;
  const cliProcess = await spawnFirebaseCli(options);
  // The worker is in the CLI's process group. Java has a group of its own.
  const childProcessIds = cliProcess.pid ? [-cliProcess.pid] : [];
  let hasExited = false;
  const exitPromise = once(cliProcess, 'exit').then(([exitCode]) => {
    hasExited = true;
    if (exitCode !== 0) {
      childProcessIds.forEach(killProcess);
    }
  });

  async function stopEmulators(): Promise<void> {
    cliProcess.stdin?.destroy();
    const killTimer = setTimeout(() => cliProcess.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exitPromise;
    clearTimeout(killTimer);
  }

  try {
    await waitUntil(() => hasExited || existsSync(path.join(serviceDirectory, READY_FILE_NAME)), {
      timeoutMs: START_TIMEOUT_MS,
      description: `start of the emulators; see logPath=${logPath}`,
    });
    if (hasExited) {
      throw new Error(`The Firebase CLI exited during start-up:\n${await readFile(logPath, 'utf8')}`);
    }
    childProcessIds.push(await readJavaProcessId(addresses));
    // The CLI reports success even when the functions failed to load.
    if (!(await pingFunctions(addresses))) {
      throw new Error(`The functions failed to load:\n${await readFile(logPath, 'utf8')}`);
    }
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  return { stop: stopEmulators };
}
