const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { default: TestRunner } = require('jest-runner');

const TESTS_DIRECTORY = path.resolve(__dirname, '../..') + path.sep;
const EXCLUSIVE_DIRECTORY = path.join(TESTS_DIRECTORY, 'exclusive') + path.sep;

function getGroupName(test) {
  return test.path.startsWith(EXCLUSIVE_DIRECTORY) ? 'exclusive' : test.context.config.displayName.name;
}

async function runWithServices(groupName, runGroup) {
  const serviceProcess = fork(path.join(__dirname, 'serveTestServices.ts'), [groupName], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitEvent = once(serviceProcess, 'exit');
  const [environment] = await Promise.race([once(serviceProcess, 'message'), exitEvent.then(() => [])]);
  if (!environment) {
    throw new Error(`The services of group=${groupName} exited during start-up`);
  }
  Object.assign(process.env, environment);
  try {
    await runGroup();
  } finally {
    serviceProcess.disconnect();
    await exitEvent;
  }
}

/**
 * Runs each project on new services, because the Firestore emulator slows down as it is used, even after it
 * is cleared. The files of tests/exclusive form a group of their own, and run one at a time.
 */
module.exports = class EmulatorTestRunner extends TestRunner {
  async runTests(tests, watcher, options) {
    for (const groupName of new Set(tests.map(getGroupName))) {
      const groupTests = tests.filter(test => getGroupName(test) === groupName);
      const serial = options.serial || groupName === 'exclusive';
      const runGroup = () => super.runTests(groupTests, watcher, { ...options, serial });
      const needsServices = groupTests.some(test => test.path.startsWith(TESTS_DIRECTORY));
      await (needsServices ? runWithServices(groupName, runGroup) : runGroup());
    }
  }
};
