import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { ENTRY_FILE } from './bundlePaths';

export async function loadMetroConfig(): ReturnType<typeof loadConfig> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  // Build errors reach the caller or the browser, and progress bars would obscure the services' output.
  return { ...config, reporter: { update: () => undefined } };
}

/** Returns the code of a production build. Minifying takes most of a cold build's time. */
export async function buildPreviewBundle({ minify }: { minify: boolean }): Promise<string> {
  const config = await loadMetroConfig();
  const { code } = await runBuild(config, { entry: ENTRY_FILE, platform: 'web', dev: false, minify });
  return code;
}
