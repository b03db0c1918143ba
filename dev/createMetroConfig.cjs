const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, extended to the repository root, where `src` and `node_modules` are. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  // The stacks write stored files and logs there.
  config.resolver.blockList = [
    config.resolver.blockList,
    /[\\/]\.(output|dev-data)([\\/]|$)/,
  ].flat();
  return config;
};
