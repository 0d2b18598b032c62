const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildSettings = Object.entries(process.env).filter(([name]) =>
  /^JSM_(SERVER_URL|SENTRY_DSN|MAPS_KEY)$/.test(name),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so cached code depends on them.
  cacheVersion: JSON.stringify(buildSettings.sort()),
});
