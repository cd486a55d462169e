import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFreePort } from './ports';
import { getFunctionUrl, getServiceUrl, type ServiceAddresses } from './ServiceAddresses';
import { buildEnvironment } from './settings';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 10_000;
const READY_FILE_NAME = 'ready';

/**
 * The CLI runs this once the emulators are up, and stops them when it exits. Its standard input is a pipe
 * from this process, which the system closes however this process ends, even by SIGKILL.
 */
const KEEP_ALIVE_COMMAND = `touch ${READY_FILE_NAME} && cat`;

interface EmulatorOptions {
  addresses: ServiceAddresses;
  projectDirectory: string;
  logPath: string;
}

/** A private configuration has no login or usage tracking, and a fresh `motd` prevents its download. */
async function writeCliConfig(configDirectory: string): Promise<void> {
  const configPath = path.join(configDirectory, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(configPath), { recursive: true });
  await writeFile(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}

function buildCliEnvironment({ addresses, projectDirectory }: EmulatorOptions): NodeJS.ProcessEnv {
  return {
    // The optimizing compiler and the parallel collector cost more CPU than a short run gains from them.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    ...process.env,
    ...buildEnvironment(addresses),
    // The hub's locator file is in the temporary directory, and its name has only the project id.
    TMPDIR: projectDirectory,
    XDG_CONFIG_HOME: projectDirectory,
    NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./disableKeepAlive'))}`,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000),
    // The CLI always posts its status to this local port. The default belongs to an editor extension.
    VSCODE_WEBHOOK_PORT: String(addresses.ports.hub),
  };
}

async function spawnCli(options: EmulatorOptions): Promise<ChildProcess> {
  const { addresses, projectDirectory, logPath } = options;
  await writeCliConfig(projectDirectory);
  await mkdir(path.dirname(logPath), { recursive: true });
  const logFile = await open(logPath, 'w');
  const cliArguments = [
    'emulators:exec',
    `--project=${addresses.projectId}`,
    '--only=auth,firestore,functions',
    // Runs all functions in one worker, instead of a 130 MB worker for each function and concurrent call.
    `--inspect-functions=${await findFreePort()}`,
    KEEP_ALIVE_COMMAND,
  ];
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: projectDirectory,
    env: buildCliEnvironment(options),
    stdio: ['pipe', logFile.fd, logFile.fd],
    // Ctrl-C must not reach the CLI: during start-up it would exit and leave Java running.
    detached: true,
  });
  await logFile.close();
  return cliProcess;
}

async function readJavaProcessId(addresses: ServiceAddresses): Promise<number> {
  const response = await fetch(`${getServiceUrl(addresses, 'hub')}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  return firestore.pid;
}

/** Resolves whether a callable answers. The single worker first runs every call and trigger in its queue. */
export async function pingFunctions(addresses: ServiceAddresses): Promise<boolean> {
  const response = await fetch(getFunctionUrl(addresses, 'getServerTime'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  return (await response.text()).includes('UNAUTHENTICATED');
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
  const { addresses, projectDirectory, logPath } = options;
  const cliProcess = await spawnCli(options);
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
    await waitUntil(() => hasExited || existsSync(path.join(projectDirectory, READY_FILE_NAME)), {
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
