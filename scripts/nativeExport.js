const fs = require('node:fs');
const path = require('node:path');
const { readJson } = require('./files');

/** What `expo export --dump-assetmap` put in one platform's bundle. */
function readNativeExport(dir, platform) {
  const { bundle, assets } = readJson(path.join(dir, 'metadata.json')).fileMetadata[platform];
  const shipped = new Set(assets.map((asset) => path.basename(asset.path)));
  const sizeOf = (file) => fs.statSync(path.join(dir, file)).size;
  const files = Object.values(readJson(path.join(dir, 'assetmap.json')))
    .filter(({ fileHashes }) => shipped.has(fileHashes[0]))
    .map(({ name, type, fileHashes }) => ({
      name,
      type,
      bytes: sizeOf(path.join('assets', fileHashes[0])),
    }));
  return {
    bundleBytes: sizeOf(bundle),
    pictures: files.filter(({ type }) => type === 'webp'),
    fonts: files.filter(({ type }) => type === 'ttf').map(({ name }) => name),
  };
}

module.exports = { readNativeExport };
