import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnPort, type RunningServer } from '../../../dev/services/listenOnPort';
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
export function startAdminServer(): Promise<RunningServer> {
  const server = createServer((request, response) => {
    runOperation(request).then(
      result => response.end(JSON.stringify({ result })),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  return listenOnPort(server);
}
