import { stat } from 'node:fs/promises';
import path from 'node:path';
import { getOutputPath, getProjectPath } from '../../dev/projectPaths';
import { getPackageExecutable, runExecutable } from './runExecutable';

export type PhonePlatform = 'android' | 'ios';

export interface ReleaseBundle {
  platform: PhonePlatform;
  bundlePath: string;
  sourceMapPath: string;
  /** The size of the minified JavaScript. */
  sizeBytes: number;
}

// These bundles are only inspected, so they need valid settings but no deployed project.
const SAMPLE_RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'sample-project',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'sample-api-key',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

/** Bundles index.js into output/native/ with the bundler command that Xcode and Gradle run. */
export async function buildReleaseBundle(platform: PhonePlatform): Promise<ReleaseBundle> {
  const outputDirectory = getOutputPath('native', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  await runExecutable(
    getPackageExecutable('expo'),
    [
      ['export:embed'],
      ['--entry-file', getProjectPath('index.js')],
      ['--platform', platform],
      ['--dev', 'false'],
      ['--minify', 'true'],
      ['--bundle-output', bundlePath],
      ['--sourcemap-output', sourceMapPath],
      ['--assets-dest', outputDirectory],
    ].flat(),
    { ...SAMPLE_RELEASE_SETTINGS, NODE_ENV: 'production' },
  );
  return { platform, bundlePath, sourceMapPath, sizeBytes: (await stat(bundlePath)).size };
}
