const { availableParallelism } = require('node:os');

// Packages that publish ES modules or Flow, which Jest must transform.
const NODE_PACKAGES_TO_TRANSFORM = [
  'htmlparser2',
  'iconv-lite',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];
const NATIVE_PACKAGES_TO_TRANSFORM = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'expo[^/]*',
  'immer',
  'react-redux',
  '@reduxjs',
];

const NATIVE_TEST_DIRECTORIES = [
  '<rootDir>/tests/acceptance/',
  '<rootDir>/tests/screens/',
  '<rootDir>/src/platform/native/',
  '<rootDir>/src/config/',
];

const commonConfig = {
  setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpEmulators.ts'],
  runner: '<rootDir>/tests/support/jest/EmulatorTestRunner.js',
  modulePathIgnorePatterns: ['<rootDir>/(functions/dist|output|android|ios|\\.cache)/'],
};

function buildNodeProject(displayName, testMatch) {
  return {
    ...commonConfig,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...NATIVE_TEST_DIRECTORIES],
    transform: {
      '\\.(js|ts)$': [
        'babel-jest',
        {
          configFile: false,
          presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
          plugins: [
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-dynamic-import',
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${NODE_PACKAGES_TO_TRANSFORM.join('|')})/)`],
  };
}

function buildNativeProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: [
      '<rootDir>/{src,dev,tests}/**/*.test.tsx',
      ...NATIVE_TEST_DIRECTORIES.map(directory => `${directory}**/*.test.ts`),
    ],
    resolver: '<rootDir>/tests/support/jest/resolveNativeModule.js',
    transform: {
      '^.+\\.(js|ts|tsx)$': '<rootDir>/tests/support/jest/nativeTransformer.js',
      '\\.mjs$': '<rootDir>/tests/support/jest/nativeTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${NATIVE_PACKAGES_TO_TRANSFORM.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [...commonConfig.setupFilesAfterEnv, '<rootDir>/tests/support/jest/setUpNative.ts'],
    testEnvironment: '<rootDir>/tests/support/jest/NativeEnvironment.js',
  };
}

module.exports = {
  // Each worker has its own emulators, and waits on them for much of its time.
  maxWorkers: availableParallelism() < 8 ? 2 : 4,
  workerIdleMemoryLimit: '2GB',
  testTimeout: 180_000,
  projects: [
    buildNodeProject('unit', ['<rootDir>/{domain,functions,src,dev,scripts,benchmarks}/**/*.test.ts']),
    buildNodeProject('server', ['<rootDir>/tests/**/*.test.ts']),
    buildNativeProject('ios'),
    buildNativeProject('android'),
  ],
};
