const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { transformer: phoneTransformer } = require('../../metro.config');

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  // Apart from Metro's default directory, which every release build empties.
  cacheStores: ({ FileStore }) => [new FileStore({ root: path.join(os.tmpdir(), 'footing-preview-cache') })],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    sourceExts: ['ts', 'tsx', 'js', 'jsx', 'json', 'mjs', 'cjs'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // Part of the cache key: the default, an absolute path, would give each checkout its own entries.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    // With the phone's transform, the preview loads each module when the phone would.
    babelTransformerPath: phoneTransformer.babelTransformerPath,
    getTransformOptions: phoneTransformer.getTransformOptions,
  },
});
