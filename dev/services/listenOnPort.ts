import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from './ServiceAddresses';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Listens on the loopback interface. The default `port` selects a free one. */
export async function listenOnPort(server: Server, port = 0): Promise<RunningServer> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
