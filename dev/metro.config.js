const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');

require('tsx/cjs');
const { handlePdfRequest } = require('./pdfEndpoint.ts');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  handlePdfRequest(request, response, () => metro(request, response, next));

module.exports = config;
