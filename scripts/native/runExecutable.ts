import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getProjectPath, PROJECT_DIRECTORY } from '../../dev/projectPaths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs the command in the project directory and returns its stdout. A failure's message includes stderr. */
export async function runExecutable(
  executablePath: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function getPackageExecutable(name: string): string {
  return getProjectPath('node_modules/.bin', name);
}
