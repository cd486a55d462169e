import { createServer } from 'node:http';
import { createConnectMiddleware } from 'metro';
import { listenOnPort, type RunningServer } from '../services/listenOnPort';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import { DEVELOPMENT_BUNDLE_PATH } from './bundlePaths';
import { createPageApp } from './createPageApp';
import { loadMetroConfig } from './previewBundler';

/** Serves a development build that follows the source files. Resolves once the first build is done. */
export async function startWatchingPreviewServer(
  addresses: ServiceAddresses,
  port: number,
): Promise<RunningServer> {
  const metro = await createConnectMiddleware(await loadMetroConfig(), { watch: true });
  const app = createPageApp(addresses)
    .get('/app.js', (_request, response) => response.redirect(DEVELOPMENT_BUNDLE_PATH))
    .use(metro.middleware);
  const httpServer = createServer(app);
  metro.attachHmrServer(httpServer);
  const server = await listenOnPort(httpServer, port);

  const response = await fetch(`${server.url}${DEVELOPMENT_BUNDLE_PATH}`);
  const responseText = await response.text();
  if (!response.ok) {
    console.error(`The preview failed to build: ${JSON.parse(responseText).message}`);
  }
  return {
    url: server.url,
    async stop() {
      await server.stop();
      await metro.end();
    },
  };
}
