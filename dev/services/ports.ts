import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import {
  DEVELOPMENT_ADDRESSES,
  LOOPBACK_HOST,
  type ServiceAddresses,
  type ServicePorts,
} from './ServiceAddresses';

/** Below the ephemeral range, where an outgoing connection could take a port before its service starts. */
const FREE_PORT_RANGE = { start: 20_000, end: 32_000 };

// A port stays free until its service starts, so it could be drawn a second time.
const assignedPorts = new Set<number>();

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(FREE_PORT_RANGE.start, FREE_PORT_RANGE.end);
  if (!(await isPortFree(port)) || assignedPorts.has(port)) {
    return findFreePort();
  }
  assignedPorts.add(port);
  return port;
}

export async function findFreeAddresses(): Promise<ServiceAddresses> {
  const ports = { ...DEVELOPMENT_ADDRESSES.ports };
  for (const serviceName of Object.keys(ports) as (keyof ServicePorts)[]) {
    ports[serviceName] = await findFreePort();
  }
  return { ...DEVELOPMENT_ADDRESSES, ports };
}

export async function requireFreePorts(portsByServiceName: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByServiceName)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `port=${port} of service=${serviceName} is in use. Stop the process that listens on it.`,
      );
    }
  }
}
