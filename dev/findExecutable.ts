import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first of `commandNames` that is on PATH. */
export function findExecutable(...commandNames: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return commandNames
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(existsSync);
}
