const fs = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium named by CHROMIUM_PATH, else the one on PATH. Without either, Playwright uses its own. */
function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((dir) =>
    NAMES.map((name) => path.join(dir, name)),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find((file) => fs.existsSync(file));
}

const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };

module.exports = { launchOptions };
