const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { DATA_DIR, ROOT } = require('../../../scripts/paths');

const FIXTURE_DIR = path.join(ROOT, '__tests__', 'fixture');

function copyTables(to, from = FIXTURE_DIR) {
  fs.cpSync(from, to, { recursive: true });
  fs.copyFileSync(path.join(DATA_DIR, 'townNames.json'), path.join(to, 'townNames.json'));
}

/** Every file of a folder with its contents, to show that nothing changed. */
const snapshot = (dir) =>
  Object.fromEntries(
    fs
      .readdirSync(dir, { recursive: true })
      .filter((name) => fs.statSync(path.join(dir, name)).isFile())
      .map((name) => [name, fs.readFileSync(path.join(dir, name), 'latin1')]),
  );

/** Starts a script with only the given settings. The result also has the `child` process. */
function runScript(script, args, env) {
  const guard = require.resolve('./loopbackOnly');
  let child;
  const ended = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      ['--require', guard, path.join(ROOT, 'scripts', script), ...args],
      { env: { EXPO_NO_DOTENV: '1', ...env } },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });
  return Object.assign(ended, { child });
}

module.exports = { FIXTURE_DIR, copyTables, runScript, snapshot };
