const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { readJson, writeWhole } = require('../files');
const { ROOT } = require('../paths');

const DRAWING_PACKAGES = ['sharp', 'd3-geo', 'world-atlas'];

const manifestFile = (outDir) => path.join(outDir, 'manifest.json');

const fingerprint = (...parts) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('base64url');

/** Changes with this folder's code and with the packages that draw. */
function rendererFingerprint() {
  const files = [
    ...fs
      .readdirSync(__dirname)
      .filter((name) => name.endsWith('.js'))
      .map((name) => path.join(__dirname, name)),
    ...DRAWING_PACKAGES.map((name) => path.join(ROOT, 'node_modules', name, 'package.json')),
  ];
  return fingerprint(...files.map((file) => fs.readFileSync(file)));
}

/** Site id → `{ inputs, size, damage }` for each picture that an earlier run finished. */
function readManifest(outDir) {
  try {
    return { ...readJson(manifestFile(outDir)) };
  } catch {
    // It is only a cache: without it, everything is drawn again.
    return {};
  }
}

const writeManifest = (outDir, manifest) =>
  writeWhole(manifestFile(outDir), JSON.stringify(manifest));

module.exports = { fingerprint, rendererFingerprint, readManifest, writeManifest };
