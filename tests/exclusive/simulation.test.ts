import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { clearEmulators } from '../support/server';

const TIMEOUT_MS = 400_000;

// The simulation saturates the functions worker, and the emulator's queries slow down with other files' records.
beforeEach(clearEmulators);

it(
  'loses and doubles nothing in a short simulation with faults',
  async () => {
    // It has its own process, because it replaces `fetch` and leaves the timers of killed apps running.
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', require.resolve('../simulation/runShortSimulation')],
      { env: process.env, timeout: TIMEOUT_MS },
    );

    process.stdout.write(stdout);
    expect(stdout).toMatch(/applied +[1-9]/);
  },
  TIMEOUT_MS,
);
