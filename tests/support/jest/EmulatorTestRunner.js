const path = require('node:path');
const { default: TestRunner } = require('jest-runner');
const tsx = require('tsx/cjs/api');

const EXCLUSIVE_DIRECTORY = path.resolve(__dirname, '../../exclusive') + path.sep;

function getProjectName(test) {
  return test.context.config.displayName.name;
}

async function clearRunningServices() {
  // `npx jest` runs without services.
  if (process.env.FOOTING_ADDRESSES) {
    const { clearServices } = tsx.require('../../../dev/services/clearServices.ts', __filename);
    await clearServices(JSON.parse(process.env.FOOTING_ADDRESSES));
  }
}

/**
 * Runs one project at a time, each on empty emulators: a query scans its whole collection, so earlier
 * projects' records would slow every listener. Then runs the files of tests/exclusive one at a time.
 */
module.exports = class EmulatorTestRunner extends TestRunner {
  async runTests(tests, watcher, options) {
    const exclusiveTests = tests.filter(test => test.path.startsWith(EXCLUSIVE_DIRECTORY));
    const parallelTests = tests.filter(test => !exclusiveTests.includes(test));
    for (const projectName of new Set(parallelTests.map(getProjectName))) {
      await clearRunningServices();
      const projectTests = parallelTests.filter(test => getProjectName(test) === projectName);
      await super.runTests(projectTests, watcher, options);
    }
    await super.runTests(exclusiveTests, watcher, { ...options, serial: true });
  }
};
