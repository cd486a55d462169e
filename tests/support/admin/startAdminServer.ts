import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../../dev/services/ServiceAddresses';
import { adminOperations, type AdminOperations } from './adminOperations';

async function runOperation(request: IncomingMessage): Promise<unknown> {
  const { name, parameters } = (await json(request)) as {
    name: keyof AdminOperations;
    parameters: unknown[];
  };
  return Reflect.apply(adminOperations[name], adminOperations, parameters);
}

/**
 * Serves `adminOperations` to the test processes. firebase-admin does not load under the React Native preset,
 * and Jest would load it again for every file.
 */
export async function startAdminServer(): Promise<{ url: string; stop: () => void }> {
  const server = createServer((request, response) => {
    runOperation(request).then(
      result => response.end(JSON.stringify({ result })),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close().closeAllConnections() };
}
