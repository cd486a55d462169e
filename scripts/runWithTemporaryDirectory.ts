import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Passes a new directory to `task`, and removes it when the task ends. */
export async function runWithTemporaryDirectory(
  namePrefix: string,
  task: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), namePrefix));
  try {
    await task(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
