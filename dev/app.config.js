// Expo reads only the config file itself as TypeScript; tsx handles what it imports.
require('tsx/cjs');
const { default: releaseConfig } = require('../app.config.ts');

// The same app, seen from one directory down.
module.exports = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));
