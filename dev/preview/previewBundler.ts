import { createServer } from 'node:http';
import path from 'node:path';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';
import type { ServiceAddresses } from '../services/ServiceAddresses';
import { DEVELOPMENT_BUNDLE_PATH, ENTRY_FILE } from './bundlePaths';
import { createPageApp, listenOnPort, type PreviewServer } from './startPreviewServer';

async function loadMetroConfig(): ReturnType<typeof loadConfig> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  // Build errors reach the caller or the browser, and progress bars would bury the services' output.
  return { ...config, reporter: { update: () => undefined } };
}

/** Returns the code of a production build. Minifying takes most of a cold build's time. */
export async function buildPreviewBundle({ minify }: { minify: boolean }): Promise<string> {
  const config = await loadMetroConfig();
  const { code } = await runBuild(config, { entry: ENTRY_FILE, platform: 'web', dev: false, minify });
  return code;
}

/** Serves a development build that follows the source files. Resolves once the first build is done. */
export async function startWatchingPreviewServer(
  addresses: ServiceAddresses,
  port: number,
): Promise<PreviewServer> {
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
