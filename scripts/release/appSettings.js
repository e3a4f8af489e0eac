const { loadProjectEnv } = require('@expo/env');
const withSettings = require('../../app.config');
const { expo } = require('../../app.json');

/** The `extra` that app.config.js gives a release build, from the environment and .env files. */
function readAppSettings(envDir) {
  loadProjectEnv(envDir, { mode: 'production', silent: true });
  return withSettings({ config: expo }).extra;
}

module.exports = { readAppSettings };
