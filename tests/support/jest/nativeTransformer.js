const { createTransformer } = require('babel-jest');

// Tests and Jest setup files rely on the order in which their imports run.
const EAGER_FILES = [/\.test\.tsx?$/, /\/tests\/support\//, /\/node_modules\/.*jest/i];

module.exports = createTransformer({
  // Selects the same Hermes profile of babel-preset-expo that Metro uses for the phone.
  caller: { name: 'metro', bundler: 'metro', engine: 'hermes' },
  plugins: ['@babel/plugin-transform-dynamic-import'],
  // Like Metro's inline requires, this loads a module on first use, so a test pays only for its own screens.
  overrides: [{ exclude: EAGER_FILES, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
});
