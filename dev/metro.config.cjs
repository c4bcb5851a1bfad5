const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = releaseConfig.resolver.assetExts;

// The app's source is in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
