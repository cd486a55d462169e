const { resolver: presetResolverPath } = require('@react-native/jest-preset');

const resolveWithPreset = require(presetResolverPath);

const FIREBASE_PACKAGE = /^(firebase|@firebase)\//;

function getConditions(request, presetConditions) {
  // Firestore's browser build speaks the phone's protocol, WebChannel, without the XMLHttpRequest that Jest
  // lacks. Its Node build speaks gRPC, whose frames the emulator sometimes corrupts (firebase-tools#8654).
  if (request === '@firebase/firestore') {
    return ['browser', 'require', 'default'];
  }
  // Auth keeps its React Native build, the only one with `getReactNativePersistence`.
  const needsNodeBuild = FIREBASE_PACKAGE.test(request) && request !== '@firebase/auth';
  return needsNodeBuild ? ['node', 'require', 'default'] : presetConditions;
}

module.exports = function resolveNativeModule(request, options) {
  return resolveWithPreset(request, { ...options, conditions: getConditions(request, options.conditions) });
};
