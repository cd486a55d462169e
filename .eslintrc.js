const hermesMissingApis = require('./scripts/native/hermesMissingApis.json');

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must work with dev/ and tests/ deleted.',
};
const BACKEND_IMPORTS = {
  group: ['firebase', 'firebase/*', '**/services/**'],
  message: 'Screens and components reach the server through hooks.',
};
const WORKSPACE_IMPORTS = {
  group: ['**/src/**', '**/functions/**', '@footing/*', 'firebase*', 'react*'],
  message: 'domain/ is pure and imports nothing of ours.',
};
// Metro does no tree shaking, so a barrel import bundles the whole package.
const BARREL_IMPORTS = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: `Import the single module, not the ${name} barrel.`,
}));
const TEST_FILES = ['**/*.test.*', 'tests/**'];

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...hermesMissingApis.globals.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...hermesMissingApis.staticMembers
      .map(member => member.split('.'))
      .map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
    ...hermesMissingApis.methods.map(property => ({ property, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...hermesMissingApis.numberFormatOptions.map(name => ({
      selector: `Property[key.name='${name}']`,
      message: HERMES_MESSAGE,
    })),
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['node_modules/', 'dist/', 'android/', 'ios/', 'output/', 'coverage/', '!.eslintrc.js'],
  settings: {
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: ['functions/**', 'scripts/**', 'benchmarks/**', 'dev/**', ...TEST_FILES], env: { node: true } },
    { files: TEST_FILES, env: { jest: true } },
    {
      files: ['index.js', 'src/**', 'domain/**', 'dev/phone/**'],
      excludedFiles: TEST_FILES,
      rules: HERMES_RULES,
    },
    restrictImports(['index.js', 'src/**', 'functions/**'], [DEV_IMPORTS]),
    restrictImports(['src/screens/**', 'src/components/**'], [DEV_IMPORTS, BACKEND_IMPORTS]),
    restrictImports(['domain/**'], [DEV_IMPORTS, WORKSPACE_IMPORTS]),
  ],
};
