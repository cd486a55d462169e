import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { findExecutable } from '../findExecutable';

export async function requirePrerequisites(): Promise<void> {
  if (!findExecutable('firebase')) {
    throw new Error(
      'command=firebase is not on PATH. Install the Firebase CLI 14.27 or later; see README.md.',
    );
  }
  try {
    // macOS has a `java` command even without a runtime, so its presence on PATH proves nothing.
    await promisify(execFile)('java', ['-version']);
  } catch (cause) {
    throw new Error('command=java failed to run. Install Java for the Firestore emulator; see README.md.', {
      cause,
    });
  }
}
