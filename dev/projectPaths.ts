import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export function getProjectPath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

/** Returns a path for logs, screenshots and other generated files, which Git ignores. */
export function getOutputPath(...segments: string[]): string {
  return getProjectPath('output', ...segments);
}
