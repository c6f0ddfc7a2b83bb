const { getDefaultConfig } = require('expo/metro-config');

/** Expo's default configuration, with the map outlines' text files as assets. */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('txt');
  return config;
};
