import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildEnvironment } from '../../dev/services/settings';
import { getTestAddresses } from './environment';

/** Runs the operator's command against the emulators. A failure rejects with its `stderr`. */
export function runCreateAdmin(email: string, environment: Record<string, string> = {}) {
  return promisify(execFile)('npm', ['run', '--silent', 'admin:create', '--', email], {
    env: { ...process.env, ...buildEnvironment(getTestAddresses()), ...environment },
  });
}
