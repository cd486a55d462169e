import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');

export function getOutputPath(...segments: string[]): string {
  return path.join(OUTPUT_DIRECTORY, ...segments);
}
