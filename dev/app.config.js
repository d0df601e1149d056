const releaseConfig = require('../app.json');

// The same app, seen from one directory down.
module.exports = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));
