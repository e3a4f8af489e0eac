import { execFileSync } from 'node:child_process';
import vm from 'node:vm';
import { buildSync } from 'esbuild';
import { ROOT } from '../../scripts/paths';

const STRIP_TO_HERMES = `
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
  }
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
`;

test('the catalogue, search and plurals work with only what Hermes has', () => {
  const contents = `
    import { nearby, search } from './src/data';
    import { i18n } from './src/i18n';
    report([search('schonbrunn', 'en')[0].site.id, nearby(27.2, 78.04, 50)[0].site.id > 0, i18n.t('count.sites', { lng: 'fr', count: 0 })]);
  `;
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: ROOT },
    bundle: true,
    write: false,
  }).outputFiles;
  const report = jest.fn();
  vm.runInNewContext(STRIP_TO_HERMES + bundle.text, { report, console, setTimeout });
  expect([...report.mock.calls[0][0]]).toEqual([786, true, '0 site']);
});

test('the lint rules refuse what Hermes lacks', () => {
  const lines = [
    '[].toSorted();',
    'Object.groupBy([]);',
    'new Intl.ListFormat();',
    'new Map().values().map(String);',
  ];
  const lint = () =>
    execFileSync(
      process.execPath,
      ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', 'src/utils/probe.js'],
      { cwd: ROOT, input: lines.join('\n'), encoding: 'utf8' },
    );
  let output = '';
  try {
    lint();
  } catch (error) {
    output = error.stdout;
  }
  expect(output.match(/Hermes does not have this/g)).toHaveLength(lines.length);
});
