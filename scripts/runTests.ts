import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findFreeAddresses } from '../dev/services/ports';
import { startServices } from '../dev/services/startServices';
import { startAdminServer } from '../tests/support/admin/startAdminServer';

const LOG_PATH = path.resolve(__dirname, '../output/test-emulators.log');

async function runJest(environment: Record<string, string>): Promise<number> {
  const jestProcess = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...process.argv.slice(2)], {
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => jestProcess.kill(signal));
  }
  const [exitCode] = (await once(jestProcess, 'exit')) as [number | null];
  return exitCode ?? 1;
}

async function main(): Promise<void> {
  console.log(`Starting the emulators. The functions log to ${path.relative('.', LOG_PATH)}.`);
  const services = await startServices({ addresses: await findFreeAddresses(), logPath: LOG_PATH });
  try {
    Object.assign(process.env, services.environment);
    const adminServer = await startAdminServer();
    process.exitCode = await runJest({
      FOOTING_ADDRESSES: JSON.stringify(services.addresses),
      FOOTING_ADMIN_URL: adminServer.url,
      FOOTING_LOG_PATH: LOG_PATH,
    });
    adminServer.stop();
  } finally {
    await services.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
