import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import domainPackage from '../domain/package.json';
import functionsPackage from '../functions/package.json';

const NODE_MAJOR_VERSION = '22';

/** The registry does not have the domain workspace, so it is inlined and its dependencies are listed. */
function getRegistryDependencies(): Record<string, string> {
  const dependencies = { ...domainPackage.dependencies, ...functionsPackage.dependencies };
  return Object.fromEntries(Object.entries(dependencies).filter(([name]) => name !== domainPackage.name));
}

/** Writes a deployable package to `outputDirectory`. The caller must dispose of the returned context. */
export async function bundleFunctions(outputDirectory: string): Promise<BuildContext> {
  const dependencies = getRegistryDependencies();
  const manifest = {
    name: 'footing-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_MAJOR_VERSION },
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const buildContext = await context({
    entryPoints: [path.resolve(__dirname, '../functions/src/index.ts')],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    // The emulator runs the bundle on the developer's Node, which can be older than production's.
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
  });
  try {
    await buildContext.rebuild();
  } catch (error) {
    await buildContext.dispose();
    throw error;
  }
  return buildContext;
}
