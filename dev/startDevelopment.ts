import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startWatchingPreviewServer } from './preview/startWatchingPreviewServer';
import { PROJECT_DIRECTORY } from './projectPaths';
import { runCommand } from './runCommand';
import { buildDemoData } from './seed/buildDemoData';
import { TEST_LOGINS } from './seed/testLogins';
import { writeSeedWithoutTriggers } from './seed/writeSeed';
import { requireFreePorts } from './services/ports';
import { requirePrerequisites } from './services/requirePrerequisites';
import { DEVELOPMENT_ADDRESSES, getServiceUrl, LOOPBACK_HOST } from './services/ServiceAddresses';
import { startServices, type Services } from './services/startServices';
import { waitUntil } from './services/waitUntil';

const PREVIEW_PORT = 8090;
const METRO_PORT = 8081;
const METRO_URL = `http://${LOOPBACK_HOST}:${METRO_PORT}`;

function spawnPhoneMetro(): ChildProcess {
  const metroArguments = ['start', '--dev-client', '--localhost', '--port', String(METRO_PORT)];
  const metroProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...metroArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Through a pipe, Metro prints plain lines instead of taking over the terminal.
  metroProcess.stdout.pipe(process.stdout);
  process.on('exit', () => metroProcess.kill());
  return metroProcess;
}

function isMetroRunning(): Promise<boolean> {
  return fetch(`${METRO_URL}/status`).then(
    response => response.ok,
    () => false,
  );
}

async function seedServices(services: Services): Promise<void> {
  Object.assign(process.env, services.environment);
  await writeSeedWithoutTriggers(services.addresses, await buildDemoData());
}

function printSummary(previewUrl: string, { addresses, logPath }: Services): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    login => `  ${login.email.padEnd(26)}${login.description}`,
  );
  console.log(`
  Preview       ${previewUrl}
  Mail inbox    ${getServiceUrl(addresses, 'mailInbox')}
  Metro         ${METRO_URL}
  Firestore     ${getServiceUrl(addresses, 'firestore')}
  Auth          ${getServiceUrl(addresses, 'auth')}
  Functions     ${getServiceUrl(addresses, 'functions')}
  Object store  ${getServiceUrl(addresses, 'objectStore')}
  Server log    ${path.relative(process.cwd(), logPath)}

Test logins (the code arrives in the mail inbox):
${loginLines.join('\n')}

Footing is ready`);
}

async function runDevelopment(servicesPromise: Promise<Services>): Promise<void> {
  const metroExit = once(spawnPhoneMetro(), 'exit');
  const [services, preview] = await Promise.all([
    servicesPromise,
    startWatchingPreviewServer(DEVELOPMENT_ADDRESSES, PREVIEW_PORT),
    servicesPromise.then(seedServices),
  ]);
  await waitUntil(isMetroRunning, { description: `start of Metro on port=${METRO_PORT}` });
  printSummary(preview.url, services);
  const [exitCode] = await metroExit;
  throw new Error(`Metro ended with exitCode=${exitCode}`);
}

runCommand(async () => {
  await requirePrerequisites();
  await requireFreePorts({ ...DEVELOPMENT_ADDRESSES.ports, preview: PREVIEW_PORT, metro: METRO_PORT });
  console.log('Starting the emulators, Metro and the preview. The first start takes about a minute.');

  // The listeners stay installed: npm and tsx each forward a Ctrl-C, so it arrives more than once.
  const interruption = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
  );
  const servicesPromise = startServices({ addresses: DEVELOPMENT_ADDRESSES, watch: true });
  try {
    await Promise.race([interruption, runDevelopment(servicesPromise)]);
  } finally {
    console.log('Stopping');
    await (await servicesPromise).stop();
  }
});
