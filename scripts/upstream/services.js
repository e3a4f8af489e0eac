const { createClient } = require('./http');
const { readSettings } = require('./settings');

/** What the modules of this folder take first: the settings, and a client that names us. */
function openServices(env, { wait, onRetry = (notice) => console.warn(`\n${notice}`) } = {}) {
  const settings = readSettings(env);
  return { ...settings, client: createClient({ userAgent: settings.userAgent, wait, onRetry }) };
}

module.exports = { openServices };
