import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import {
  DEVELOPMENT_ADDRESSES,
  LOOPBACK_HOST,
  type ServiceAddresses,
  type ServicePorts,
} from './ServiceAddresses';

// A port stays free until its service starts, so the system could offer it a second time.
const assignedPorts = new Set<number>();

async function listenOnPort(port: number): Promise<Server> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

export async function findFreePort(): Promise<number> {
  const server = await listenOnPort(0);
  const { port } = server.address() as AddressInfo;
  await closeServer(server);
  if (assignedPorts.has(port)) {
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
    try {
      await closeServer(await listenOnPort(port));
    } catch (cause) {
      throw new Error(
        `port=${port} of service=${serviceName} is in use. Stop the process that listens on it.`,
        { cause },
      );
    }
  }
}
