const { getDefaultConfig } = require('expo/metro-config');
const { requireReleaseSettings } = require('./scripts/native/requireReleaseSettings');

const config = getDefaultConfig(__dirname);

// Inline requires keep Firebase and unopened screens out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

const isReleaseBuild = process.argv.includes('export:embed');
if (isReleaseBuild) {
  // Babel inlines the settings, so a transform cached with other values must not be reused.
  config.cacheVersion = JSON.stringify(requireReleaseSettings(process.env));
}

module.exports = config;
