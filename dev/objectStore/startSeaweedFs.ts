import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findExecutable } from '../findExecutable';
import type { RunningServer } from '../services/listenOnPort';
import { findFreePort } from '../services/ports';
import { LOOPBACK_HOST } from '../services/ServiceAddresses';
import { waitUntil } from '../services/waitUntil';
import type { ObjectStoreOptions } from './startObjectStore';

const INTERNAL_PORT_FLAGS = ['master.port', 'volume.port', 'filer.port']
  .flatMap(flag => [flag, `${flag}.grpc`])
  .concat('s3.port.grpc');
const STARTUP_TIMEOUT_MS = 120_000;

export function isSeaweedFsInstalled(): boolean {
  return findExecutable('weed') !== undefined;
}

function attemptPut(client: AwsClient, url: string): Promise<boolean> {
  return client.fetch(url, { method: 'PUT' }).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the `weed` on PATH on loopback ports, and resolves once `bucket` accepts a write. */
export async function startSeaweedFs({
  port,
  directory,
  bucket,
  accessKeyId,
  secretAccessKey,
}: ObjectStoreOptions & { bucket: string }): Promise<RunningServer> {
  const configPath = join(directory, 's3.json');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'footing', credentials, actions: ['Admin'] }] }),
  );

  const flags: Record<string, string | number | boolean> = {
    dir: directory,
    ip: LOOPBACK_HOST,
    'ip.bind': LOOPBACK_HOST,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': configPath,
    's3.localSocket': join(directory, 's3.sock'),
    's3.port': port,
    's3.port.iceberg': 0,
  };
  for (const flag of INTERNAL_PORT_FLAGS) {
    flags[flag] = await findFreePort();
  }
  const flagArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn('weed', [`-logdir=${directory}`, 'server', ...flagArguments], {
    cwd: directory,
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exitPromise = once(child, 'exit');

  async function stopServer(): Promise<void> {
    // Its data is temporary, and an orderly shutdown takes over ten seconds.
    child.kill('SIGKILL');
    await exitPromise;
  }

  const url = `http://${LOOPBACK_HOST}:${port}`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  try {
    for (const path of [bucket, `${bucket}/readiness-probe`]) {
      await waitUntil(() => attemptPut(client, `${url}/${path}`), {
        timeoutMs: STARTUP_TIMEOUT_MS,
        description: `SeaweedFS accepts PUT of path=${path}`,
      });
    }
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stop: stopServer };
}
