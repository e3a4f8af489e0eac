const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');
const DATA_DIR = path.resolve(process.env.DATA_DIR || path.join(ROOT, 'data'));
const GENERATED_DIR = path.join(ROOT, 'src', 'generated');
const FIXTURE_DATA_DIR = path.join(ROOT, '__tests__', 'fixture');
const FIXTURE_GENERATED_DIR = path.join(ROOT, 'build', 'fixture');
const DOWNLOAD_DIR = path.resolve(process.env.CONTENT_DIR || path.join(ROOT, 'content'));

/** The folder of licensed descriptions and photos, or null when this build has none. */
function findContentDir() {
  const candidates = process.env.CONTENT_DIR
    ? [DOWNLOAD_DIR]
    : [DOWNLOAD_DIR, path.join(ROOT, '..', 'shared', 'world-heritage', 'content')];
  return candidates.find((dir) => fs.existsSync(dir)) ?? null;
}

module.exports = {
  ROOT,
  DATA_DIR,
  GENERATED_DIR,
  FIXTURE_DATA_DIR,
  FIXTURE_GENERATED_DIR,
  DOWNLOAD_DIR,
  findContentDir,
};
