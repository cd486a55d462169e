import { once } from 'node:events';
import { getOutputPath } from '../../../dev/projectPaths';
import { runCommand } from '../../../dev/runCommand';
import { findFreeAddresses } from '../../../dev/services/ports';
import { startServices } from '../../../dev/services/startServices';
import { startAdminServer } from '../admin/startAdminServer';

// A child process of EmulatorTestRunner. It reports the services' environment, and stops them on disconnect.
runCommand(async () => {
  const disconnection = once(process, 'disconnect');
  const logPath = getOutputPath(`test-emulators-${process.argv[2]}.log`);
  const services = await startServices({ addresses: await findFreeAddresses(), logPath });
  try {
    Object.assign(process.env, services.environment);
    const adminServer = await startAdminServer();
    process.send({
      ...services.environment,
      FOOTING_ADDRESSES: JSON.stringify(services.addresses),
      FOOTING_ADMIN_URL: adminServer.url,
      FOOTING_LOG_PATH: logPath,
    });
    await disconnection;
    await adminServer.stop();
  } finally {
    await services.stop();
  }
});
