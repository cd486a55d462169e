import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build } from 'esbuild';
import express, { type Express } from 'express';
import { LOOPBACK_HOST, type ServiceAddresses } from '../services/ServiceAddresses';

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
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

export function createPageApp(addresses: ServiceAddresses): Express {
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

export async function listenOnPort(server: Server, port: number): Promise<PreviewServer> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Serves the result of `buildPreviewBundle` on a free port. */
export function startPreviewServer(addresses: ServiceAddresses, bundleCode: string): Promise<PreviewServer> {
  const bundleBytes = Buffer.from(bundleCode);
  const app = createPageApp(addresses).get('/app.js', (_request, response) => {
    response.type('js').end(bundleBytes);
  });
  return listenOnPort(createServer(app), 0);
}
