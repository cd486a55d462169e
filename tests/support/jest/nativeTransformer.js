const { createTransformer } = require('babel-jest');

// The caller selects the same Hermes profile of babel-preset-expo that Metro uses for the phone.
module.exports = createTransformer({
  caller: { name: 'metro', bundler: 'metro', engine: 'hermes' },
  plugins: ['@babel/plugin-transform-dynamic-import'],
});
