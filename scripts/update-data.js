const path = require('node:path');
const { parseArgs } = require('node:util');
const { runCommand } = require('./command');
const { DATA_DIR } = require('./paths');
const { updateData } = require('./update');
const { downloadExport, readExportFile } = require('./update/readExport');
const { openServices } = require('./upstream/services');

const USAGE = `npm run data:update -- [FILE] [--date YYYY-MM-DD] [--delist ID] [--dry-run]

Merges UNESCO's dataset whc001 into data/. It is downloaded unless FILE names its JSON export.
  --date     when the export was made (default: whc001's own date, or today for a file)
  --delist   mark a site that has vanished from the export as delisted; may be repeated
  --dry-run  print the changes and write nothing`;

const OPTIONS = {
  date: { type: 'string' },
  delist: { type: 'string', multiple: true, default: [] },
  'dry-run': { type: 'boolean' },
  help: { type: 'boolean' },
};

const dayOf = (time) => new Date(time).toJSON()?.slice(0, 10);

async function loadEdition(file, { date, delist }) {
  if (date !== undefined && dayOf(date) !== date) throw new Error('--date takes YYYY-MM-DD.');
  if (delist.some((id) => !/^\d+$/.test(id))) throw new Error('--delist takes a site’s id.');
  // npm runs scripts in the project's root, and keeps the folder where the command was typed.
  const edition =
    file === undefined
      ? await downloadExport(openServices(process.env))
      : {
          records: readExportFile(path.resolve(process.env.INIT_CWD ?? '', file)),
          date: dayOf(Date.now()),
        };
  return { ...edition, date: date ?? edition.date, delistIds: delist.map(Number) };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (positionals.length > 1) throw new Error(USAGE);
  const report = await updateData({
    dataDir: DATA_DIR,
    loadEdition: () => loadEdition(positionals[0], values),
    // Without the separating `--`, npm keeps the flag for itself and passes on only this setting.
    dryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true',
  });
  console.log(report);
});
