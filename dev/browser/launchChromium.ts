import { chromium, type Browser } from 'playwright-core';
import { findExecutable } from '../findExecutable';
import { LOOPBACK_HOST } from '../services/ServiceAddresses';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-proxy-server',
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
];

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH || findExecutable(...COMMAND_NAMES);
  if (!executablePath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}
