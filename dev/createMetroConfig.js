const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

/** Gives the dev entry in `projectRoot` the whole repository and the release's module resolution. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.resolveRequest = releaseConfig.resolver.resolveRequest;
  // Each new picture would otherwise start a refresh, whose badge appears in the next one.
  config.resolver.blockList.push(/screenshots\/\w+\/[^/]+\.png$/);
  return config;
}

module.exports = { createMetroConfig };
