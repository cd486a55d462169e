const path = require('node:path');
const { default: TestRunner } = require('jest-runner');

const EXCLUSIVE_DIRECTORY = path.resolve(__dirname, '../../exclusive') + path.sep;

/** Runs the files of tests/exclusive one at a time after all others, so that they can clear the emulators. */
module.exports = class ExclusiveTestRunner extends TestRunner {
  async runTests(tests, watcher, options) {
    const exclusiveTests = tests.filter(test => test.path.startsWith(EXCLUSIVE_DIRECTORY));
    const parallelTests = tests.filter(test => !exclusiveTests.includes(test));
    if (parallelTests.length > 0) {
      await super.runTests(parallelTests, watcher, options);
    }
    await super.runTests(exclusiveTests, watcher, { ...options, serial: true });
  }
};
