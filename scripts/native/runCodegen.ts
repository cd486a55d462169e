import { runWithTemporaryDirectory } from '../runWithTemporaryDirectory';
import { getPackageExecutable, runExecutable } from './runExecutable';

/** Fails if a native module's specs are invalid. The generated code is discarded. */
export function runCodegen(): Promise<void> {
  return runWithTemporaryDirectory('footing-codegen-', async directory => {
    // Codegen creates a directory in TMPDIR for each library and platform, and removes none.
    await runExecutable(getPackageExecutable('react-native'), ['codegen', '--outputPath', directory], {
      TMPDIR: directory,
    });
  });
}
