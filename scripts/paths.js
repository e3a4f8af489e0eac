const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');
const DATA_DIR = path.resolve(process.env.DATA_DIR || path.join(ROOT, 'data'));
const GENERATED_DIR = path.join(ROOT, 'src', 'generated');
const DOWNLOAD_DIR = path.resolve(process.env.CONTENT_DIR || path.join(ROOT, 'content'));

/** The folder of licensed descriptions and photos, or null when this build has none. */
function findContentDir() {
  const candidates = process.env.CONTENT_DIR
    ? [DOWNLOAD_DIR]
    : [DOWNLOAD_DIR, path.join(ROOT, '..', 'shared', 'world-heritage', 'content')];
  return candidates.find((dir) => fs.existsSync(dir)) ?? null;
}

module.exports = { ROOT, DATA_DIR, GENERATED_DIR, DOWNLOAD_DIR, findContentDir };
