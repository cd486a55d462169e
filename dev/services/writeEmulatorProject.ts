import { mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import { getProjectPath } from '../projectPaths';
import { findFreePort } from './ports';
import { LOOPBACK_HOST, type ServiceAddresses } from './ServiceAddresses';
import { buildSecrets } from './settings';

const LINKED_PATHS = [firebaseConfig.firestore.rules, 'node_modules', 'functions/node_modules'];

async function buildEmulatorConfig({ ports }: ServiceAddresses): Promise<object> {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: firebaseConfig.firestore.rules },
    functions: { source: firebaseConfig.functions.source },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await findFreePort() },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      eventarc: { host, port: await findFreePort() },
      tasks: { host, port: await findFreePort() },
      logging: { host, port: await findFreePort() },
      ui: { enabled: false },
      // Rules tests can use a project id of their own, whose writes run no triggers.
      singleProjectMode: false,
    },
  };
}

/**
 * Makes `serviceDirectory` a Firebase project with its own ports and secrets, so that several instances can
 * run from one clone. Returns the directory from which the emulator loads the functions.
 */
export async function writeEmulatorProject(
  serviceDirectory: string,
  addresses: ServiceAddresses,
): Promise<string> {
  const functionsDirectory = path.join(serviceDirectory, firebaseConfig.functions.source);
  await mkdir(functionsDirectory, { recursive: true });
  for (const linkedPath of LINKED_PATHS) {
    await symlink(getProjectPath(linkedPath), path.join(serviceDirectory, linkedPath));
  }
  await writeFile(
    path.join(serviceDirectory, 'firebase.json'),
    JSON.stringify(await buildEmulatorConfig(addresses)),
  );

  // The emulator requests any secret that this file lacks from Google's Secret Manager.
  const secretLines = Object.entries(buildSecrets(addresses)).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(path.join(functionsDirectory, '.secret.local'), secretLines.join(''));
  return functionsDirectory;
}
