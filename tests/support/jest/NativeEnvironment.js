const { testEnvironment: presetEnvironmentPath } = require('@react-native/jest-preset');

const PresetEnvironment = require(presetEnvironmentPath);

/** Cancels the timers that a test file leaves, such as request timeouts, as the end of the app's process does. */
module.exports = class NativeEnvironment extends PresetEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
