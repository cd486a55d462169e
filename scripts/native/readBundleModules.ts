import { readFile } from 'node:fs/promises';
import type { ReleaseBundle } from './buildReleaseBundle';
import type { BundleModule } from './bundleAnalysis';

const MODULE_BOUNDARY = /^(?=__d\()/m;

/** Metro emits its polyfills, then one `__d(…)` call for each module, in the order of the map's `sources`. */
export async function readBundleModules({
  bundlePath,
  sourceMapPath,
}: ReleaseBundle): Promise<BundleModule[]> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const moduleSources = sources.slice(sources.indexOf('/index.js'));
  const [, ...definitions] = (await readFile(bundlePath, 'utf8')).split(MODULE_BOUNDARY);
  if (definitions.length !== moduleSources.length) {
    throw new Error(
      `${bundlePath} has ${definitions.length} modules, but its source map has ${moduleSources.length}`,
    );
  }
  return moduleSources.map((source, index) => ({
    sourcePath: source.replace(/^\//, ''),
    code: definitions[index] ?? '',
  }));
}
