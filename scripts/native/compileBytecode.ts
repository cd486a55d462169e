import { stat } from 'node:fs/promises';
import { runExecutable } from './runExecutable';

const COMPILER_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

/** Returns the bytecode's size in bytes, or null if hermes-compiler has no binary for this host. */
export async function compileBytecode(bundlePath: string): Promise<number | null> {
  const compilerPath = COMPILER_PATHS[`${process.platform}-${process.arch}`];
  if (!compilerPath) {
    return null;
  }
  const executablePath = require.resolve(`hermes-compiler/hermesc/${compilerPath}`);
  const bytecodePath = `${bundlePath}.hbc`;
  await runExecutable(executablePath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return (await stat(bytecodePath)).size;
}
