const { runCommand } = require('./command');
const { ROOT, findContentDir } = require('./paths');
const { readAppSettings } = require('./release/appSettings');
const { releaseChecks } = require('./release/checks');
const { readTables } = require('./tables/store');

runCommand(async () => {
  // Found before .env files are loaded, as the content build does not read them.
  const contentDir = findContentDir();
  const settings = readAppSettings(ROOT);
  const checks = await releaseChecks({ settings, tables: readTables(), contentDir });
  console.log(`Licensed content: ${contentDir ?? 'none'}`);
  for (const { name, passes, finding, cure } of checks) {
    console.log(
      passes ? `ok       ${name}: ${finding}` : `LACKING  ${name}: ${finding}\n         ${cure}`,
    );
  }
  const lacking = checks.filter((check) => !check.passes).length;
  if (lacking)
    throw new Error(`Not ready for a store build: ${lacking} of ${checks.length} checks fail.`);
  console.log('Ready for a store build.');
});
