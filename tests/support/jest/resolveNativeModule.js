const { resolver: presetResolverPath } = require('@react-native/jest-preset');

const resolveWithPreset = require(presetResolverPath);

const FIREBASE_PACKAGE = /^(firebase|@firebase|@grpc)\//;

/**
 * Firestore's React Native build needs XMLHttpRequest, which Jest lacks, so Firebase resolves to its Node
 * builds. Auth keeps its React Native build, the only one with `getReactNativePersistence`.
 */
module.exports = function resolveNativeModule(request, options) {
  const needsNodeBuild = FIREBASE_PACKAGE.test(request) && request !== '@firebase/auth';
  const conditions = needsNodeBuild ? ['node', 'require', 'default'] : options.conditions;
  return resolveWithPreset(request, { ...options, conditions });
};
