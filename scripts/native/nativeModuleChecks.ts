import { readFileSync } from 'node:fs';
import path from 'node:path';
import projectManifest from '../../package.json';
import type { PhonePlatform } from './buildReleaseBundle';
import { PROJECT_DIRECTORY, getPackageExecutable, runExecutable } from './runExecutable';

async function runAutolinking<Result>(args: string[]): Promise<Result> {
  return JSON.parse(
    await runExecutable(getPackageExecutable('expo-modules-autolinking'), [...args, '--json']),
  );
}

function hasCodegenConfig(packageName: string): boolean {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'node_modules', packageName, 'package.json');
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

export async function runCodegen(): Promise<void> {
  await runExecutable(getPackageExecutable('react-native'), [
    'codegen',
    '--outputPath',
    'output/native/codegen',
  ]);
}
