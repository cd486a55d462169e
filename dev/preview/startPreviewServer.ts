import { createServer } from 'node:http';
import { listenOnPort, type RunningServer } from '../services/listenOnPort';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import { createPageApp } from './createPageApp';

/** Serves the result of `buildPreviewBundle` on a free port. */
export function startPreviewServer(addresses: ServiceAddresses, bundleCode: string): Promise<RunningServer> {
  const bundleBytes = Buffer.from(bundleCode);
  const app = createPageApp(addresses).get('/app.js', (_request, response) => {
    response.type('js').end(bundleBytes);
  });
  return listenOnPort(createServer(app));
}
