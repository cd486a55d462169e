import { spawn, type ChildProcess } from 'node:child_process';
import { mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findFreePort } from './ports';
import type { ServiceAddresses } from './ServiceAddresses';
import { buildEnvironment } from './settings';

export const START_TIMEOUT_MS = 300_000;
export const READY_FILE_NAME = 'ready';

/**
 * The CLI runs this once the emulators are up, and stops them when it exits. Its standard input is a pipe
 * from this process, which the system closes however this process ends, even by SIGKILL.
 */
const KEEP_ALIVE_COMMAND = `touch ${READY_FILE_NAME} && cat`;

export interface EmulatorOptions {
  addresses: ServiceAddresses;
  serviceDirectory: string;
  logPath: string;
}

/** A private configuration has no login or usage tracking, and a fresh `motd` prevents its download. */
async function writeCliConfig(configDirectory: string): Promise<void> {
  const configPath = path.join(configDirectory, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(configPath), { recursive: true });
  await writeFile(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}

function buildCliEnvironment({ addresses, serviceDirectory }: EmulatorOptions): NodeJS.ProcessEnv {
  return {
    // The optimizing compiler and the parallel collector cost more CPU than a short run gains from them.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    ...process.env,
    ...buildEnvironment(addresses),
    // The hub's locator file is in the temporary directory, and its name has only the project id.
    TMPDIR: serviceDirectory,
    XDG_CONFIG_HOME: serviceDirectory,
    NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./disableKeepAlive'))}`,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000),
    // The CLI always posts its status to this local port. The default belongs to an editor extension.
    VSCODE_WEBHOOK_PORT: String(addresses.ports.hub),
  };
}

export async function spawnFirebaseCli(options: EmulatorOptions): Promise<ChildProcess> {
  const { addresses, serviceDirectory, logPath } = options;
  await writeCliConfig(serviceDirectory);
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
    cwd: serviceDirectory,
    env: buildCliEnvironment(options),
    stdio: ['pipe', logFile.fd, logFile.fd],
    // Ctrl-C must not reach the CLI: during start-up it would exit and leave Java running.
    detached: true,
  });
  await logFile.close();
  return cliProcess;
}
