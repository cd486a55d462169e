import path from 'node:path';

// The Firestore emulator fails a commit with CANCELLED when any client closes a listener at that moment,
// including a client of another test file. Jest prints the first failure, so a repeated test stays visible.
if (expect.getState().testPath.startsWith(path.resolve(__dirname, '../..') + path.sep)) {
  jest.retryTimes(1, { logErrorsBeforeRetry: true });
}
