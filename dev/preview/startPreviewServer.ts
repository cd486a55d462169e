import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build } from 'esbuild';
import express, { type Express } from 'express';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';
import { LOOPBACK_HOST, type ServiceAddresses } from '../services/ServiceAddresses';
import { DEVELOPMENT_BUNDLE_PATH, ENTRY_FILE } from './bundlePaths';

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

async function loadMetroConfig(): ReturnType<typeof loadConfig> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  // Build errors reach the caller or the browser, and progress bars would bury the services' output.
  return { ...config, reporter: { update: () => undefined } };
}

async function buildPanelScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'panel/panelEntry.tsx')],
    bundle: true,
    jsx: 'automatic',
    minify: true,
    write: false,
  });
  return outputFiles.map(file => file.text).join('\n');
}

function createPageApp(addresses: ServiceAddresses): Express {
  return express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/assets/node_modules', express.static(NODE_MODULES_DIRECTORY))
    .get('/serviceAddresses.js', (_request, response) => {
      response.type('js').send(`window.serviceAddresses = ${JSON.stringify(addresses)};`);
    })
    .get('/panel.js', async (_request, response) => {
      response.type('js').send(await buildPanelScript());
    });
}

async function listenOnPort(server: Server, port: number): Promise<PreviewServer> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Returns the code of a production build. Minifying takes most of a cold build's time. */
export async function buildPreviewBundle({ minify }: { minify: boolean }): Promise<string> {
  const config = await loadMetroConfig();
  const { code } = await runBuild(config, { entry: ENTRY_FILE, platform: 'web', dev: false, minify });
  return code;
}

/** Serves the result of `buildPreviewBundle` on a free port. */
export function startPreviewServer(addresses: ServiceAddresses, bundleCode: string): Promise<PreviewServer> {
  const bundleBytes = Buffer.from(bundleCode);
  const app = createPageApp(addresses).get('/app.js', (_request, response) => {
    response.type('js').set('Cache-Control', 'max-age=3600').end(bundleBytes);
  });
  return listenOnPort(createServer(app), 0);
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
