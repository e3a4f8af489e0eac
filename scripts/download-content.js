const { parseArgs } = require('node:util');
const { runCommand } = require('./command');
const { downloadContent } = require('./download');
const { DATA_DIR, DOWNLOAD_DIR } = require('./paths');
const { progressDisplay } = require('./progress');
const { openServices } = require('./upstream/services');

const USAGE = `npm run content:download -- [--only descriptions|photos]

Fills content/ from UNESCO's Data Hub and Wikimedia. Its settings are in docs/releasing.md.`;

runCommand(async () => {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  await downloadContent({
    only: values.only,
    services: openServices(process.env),
    dataDir: DATA_DIR,
    contentDir: DOWNLOAD_DIR,
    log: console.log,
    onProgress: progressDisplay('Photos'),
  });
  console.log(`The content is in ${DOWNLOAD_DIR}. The next start or build includes it.`);
});
