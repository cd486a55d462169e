import path from 'node:path';

if (expect.getState().testPath.startsWith(path.resolve(__dirname, '../..') + path.sep)) {
  // EmulatorTestRunner lists one environment for each worker. JEST_WORKER_ID starts at 1.
  const workerEnvironments = JSON.parse(process.env.FOOTING_WORKER_ENVIRONMENTS);
  Object.assign(process.env, workerEnvironments[Number(process.env.JEST_WORKER_ID) - 1]);

  // The Firestore emulator fails a commit with CANCELLED when a client closes a listener at that moment.
  // Jest prints the first failure, so a repeated test stays visible.
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
