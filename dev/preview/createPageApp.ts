import path from 'node:path';
import { build } from 'esbuild';
import express, { type Express } from 'express';
import { getProjectPath } from '../projectPaths';
import type { ServiceAddresses } from '../services/ServiceAddresses';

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

/** Serves everything of the preview except the app's bundle. */
export function createPageApp(addresses: ServiceAddresses): Express {
  return express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/assets/node_modules', express.static(getProjectPath('node_modules')))
    .get('/serviceAddresses.js', (_request, response) => {
      response.type('js').send(`window.serviceAddresses = ${JSON.stringify(addresses)};`);
    })
    .get('/panel.js', async (_request, response) => {
      response.type('js').send(await buildPanelScript());
    });
}
