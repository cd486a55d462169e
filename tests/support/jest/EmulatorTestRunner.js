const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { default: TestRunner } = require('jest-runner');

const TESTS_DIRECTORY = path.resolve(__dirname, '../..') + path.sep;
const EXCLUSIVE_DIRECTORY = path.join(TESTS_DIRECTORY, 'exclusive') + path.sep;

function getGroupName(test) {
  return test.path.startsWith(EXCLUSIVE_DIRECTORY) ? 'exclusive' : test.context.config.displayName.name;
}

async function startServiceProcess(instanceName) {
  const serviceProcess = fork(path.join(__dirname, 'serveTestServices.ts'), [instanceName], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exitEvent = once(serviceProcess, 'exit');
  const [environment] = await Promise.race([once(serviceProcess, 'message'), exitEvent.then(() => [])]);
  if (!environment) {
    throw new Error(`The services of instanceName=${instanceName} exited during start-up`);
  }
  return {
    environment,
    async stop() {
      serviceProcess.disconnect();
      await exitEvent;
    },
  };
}

async function runWithServices(groupName, workerCount, runGroup) {
  const serviceProcesses = [];
  try {
    // Processes that start together could choose the same free port.
    for (let workerId = 1; workerId <= workerCount; workerId++) {
      serviceProcesses.push(await startServiceProcess(`${groupName}-${workerId}`));
    }
    const environments = serviceProcesses.map(({ environment }) => environment);
    process.env.FOOTING_WORKER_ENVIRONMENTS = JSON.stringify(environments);
    await runGroup();
  } finally {
    await Promise.all(serviceProcesses.map(serviceProcess => serviceProcess.stop()));
  }
}

/**
 * Gives each worker its own services, because the transactions of two test files deadlock on one Firestore
 * emulator. Each project, and tests/exclusive, starts new ones, because the emulator slows down as it is used.
 */
module.exports = class EmulatorTestRunner extends TestRunner {
  async runTests(tests, watcher, options) {
    for (const groupName of new Set(tests.map(getGroupName))) {
      const groupTests = tests.filter(test => getGroupName(test) === groupName);
      const workerCount = options.serial ? 1 : Math.min(this._globalConfig.maxWorkers, groupTests.length);
      const runGroup = () => super.runTests(groupTests, watcher, options);
      const needsServices = groupTests.some(test => test.path.startsWith(TESTS_DIRECTORY));
      await (needsServices ? runWithServices(groupName, workerCount, runGroup) : runGroup());
    }
  }
};
