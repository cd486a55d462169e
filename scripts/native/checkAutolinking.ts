import { readFileSync } from 'node:fs';
import { getProjectPath } from '../../dev/projectPaths';
import projectManifest from '../../package.json';
import type { PhonePlatform } from './buildReleaseBundle';
import { getPackageExecutable, runExecutable } from './runExecutable';

async function runAutolinking<Result>(args: string[]): Promise<Result> {
  return JSON.parse(
    await runExecutable(getPackageExecutable('expo-modules-autolinking'), [...args, '--json']),
  );
}

function hasCodegenConfig(packageName: string): boolean {
  const manifestPath = getProjectPath('node_modules', packageName, 'package.json');
  return 'codegenConfig' in JSON.parse(readFileSync(manifestPath, 'utf8'));
}

/** Fails if a native module is installed twice, or if a dependency with native specs is not linked. */
export async function checkAutolinking(platforms: PhonePlatform[]): Promise<void> {
  const { duplicates } = await runAutolinking<{ duplicates: { name: string }[] }>(['verify']);
  if (duplicates.length > 0) {
    throw new Error(
      `Native modules are installed more than once: ${duplicates.map(({ name }) => name).join(', ')}`,
    );
  }

  const expectedNames = Object.keys(projectManifest.dependencies).filter(
    name => name !== 'react-native' && hasCodegenConfig(name),
  );
  for (const platform of platforms) {
    const { dependencies } = await runAutolinking<{ dependencies: object }>([
      'react-native-config',
      '--platform',
      platform,
    ]);
    const unlinkedNames = expectedNames.filter(name => !(name in dependencies));
    if (unlinkedNames.length > 0) {
      throw new Error(`Autolinking for platform=${platform} omits ${unlinkedNames.join(', ')}`);
    }
  }
}
