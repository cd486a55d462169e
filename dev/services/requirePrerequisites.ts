import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

function isOnPath(command: string): boolean {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some(directory => existsSync(path.join(directory, command)));
}

export async function requirePrerequisites(): Promise<void> {
  if (!isOnPath('firebase')) {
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
