// Builds the small fixture the way the real list is built, with a made-up photo and description.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const { runCommand } = require('./command');
const { buildContent } = require('./content/build');
const { writeWhole } = require('./files');
const { FIXTURE_DATA_DIR, FIXTURE_GENERATED_DIR } = require('./paths');

const TAJ_MAHAL = 252;

runCommand(async () => {
  const contentDir = path.join(FIXTURE_GENERATED_DIR, 'content');
  const photo = path.join(contentDir, 'photos', `${TAJ_MAHAL}.jpg`);
  const write = (name, value) =>
    writeWhole(path.join(contentDir, name), JSON.stringify({ [TAJ_MAHAL]: value }));
  write('descriptions.json', {
    en: 'A test description.',
    fr: null,
    es: 'Una descripción de prueba.',
  });
  write('photos.json', {
    author: 'Test author',
    licence: 'CC BY 4.0',
    sourceUrl: 'https://photos.example/252',
  });
  if (!fs.existsSync(photo)) {
    writeWhole(
      photo,
      await sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer(),
    );
  }
  await buildContent({ dataDir: FIXTURE_DATA_DIR, contentDir, outDir: FIXTURE_GENERATED_DIR });
});
