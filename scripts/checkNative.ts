import { runCommand } from '../dev/runCommand';
import { buildReleaseBundle, type PhonePlatform, type ReleaseBundle } from './native/buildReleaseBundle';
import { findDevelopmentSources, findMissingApiUses, getPackageSizes } from './native/bundleAnalysis';
import { checkAutolinking } from './native/checkAutolinking';
import { compileBytecode } from './native/compileBytecode';
import { readBundleModules } from './native/readBundleModules';
import { runCodegen } from './native/runCodegen';

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];
const PRINTED_PACKAGE_COUNT = 8;

function printSize(label: string, sizeBytes: number): void {
  console.log(`${label.padEnd(44)}${sizeBytes.toLocaleString('en-US').padStart(11)} bytes`);
}

async function checkBundleContents(bundle: ReleaseBundle): Promise<void> {
  const { platform } = bundle;
  const modules = await readBundleModules(bundle);

  printSize(`${platform} bundle`, bundle.sizeBytes);
  for (const { packageName, sizeBytes } of getPackageSizes(modules).slice(0, PRINTED_PACKAGE_COUNT)) {
    printSize(`  ${packageName}`, sizeBytes);
  }

  const developmentSources = findDevelopmentSources(modules);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${developmentSources.join(', ')}`);
  }
  const missingApiUses = findMissingApiUses(modules);
  if (missingApiUses.length > 0) {
    throw new Error(
      `The ${platform} release bundle uses APIs that Hermes lacks:\n${missingApiUses.join('\n')}\n` +
        'If a use cannot throw, add it to SAFE_API_USES in scripts/native/bundleAnalysis.ts',
    );
  }
}

async function checkBytecode({ platform, bundlePath }: ReleaseBundle): Promise<void> {
  const bytecodeBytes = await compileBytecode(bundlePath);
  if (bytecodeBytes === null) {
    console.warn(
      `${platform} bytecode not compiled: hermes-compiler has no ${process.platform}-${process.arch} binary`,
    );
  } else {
    printSize(`${platform} Hermes bytecode`, bytecodeBytes);
  }
}

async function checkNative(): Promise<void> {
  await checkAutolinking(PLATFORMS);
  await runCodegen();
  console.log('Autolinking and codegen passed');

  // Metro uses every core and hermesc only one, so only the compilations run in parallel.
  const bundles: ReleaseBundle[] = [];
  for (const platform of PLATFORMS) {
    const bundle = await buildReleaseBundle(platform);
    await checkBundleContents(bundle);
    bundles.push(bundle);
  }
  await Promise.all(bundles.map(checkBytecode));
}

runCommand(checkNative);
