const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build ships the barcode reader's wasm as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
