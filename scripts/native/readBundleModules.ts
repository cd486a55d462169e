import { readFile } from 'node:fs/promises';
import { SourceMap, type SourceMapPayload } from 'node:module';
import type { ReleaseBundle } from './buildReleaseBundle';
import type { BundleModule } from './bundleAnalysis';
import { PROJECT_DIRECTORY } from './runCommand';

/** Splits a bundle by source file. Metro never puts two modules on one line. */
export async function readBundleModules({
  bundlePath,
  sourceMapPath,
}: ReleaseBundle): Promise<BundleModule[]> {
  const payload: SourceMapPayload = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const sourceMap = new SourceMap(payload);
  const lines = (await readFile(bundlePath, 'utf8')).split('\n');

  const codeBySource = new Map<string, string>();
  for (const [lineIndex, line] of lines.entries()) {
    const mapping = sourceMap.findEntry(lineIndex, line.length);
    if ('originalSource' in mapping && mapping.generatedLine === lineIndex) {
      codeBySource.set(mapping.originalSource, `${codeBySource.get(mapping.originalSource) ?? ''}${line}\n`);
    }
  }
  return payload.sources.map(source => ({
    sourcePath: source.replace(`${PROJECT_DIRECTORY}/`, '').replace(/^\//, ''),
    code: codeBySource.get(source) ?? '',
  }));
}
