const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Imports run one way: a layer may use only the layers after it.
const LAYERS = [['screens'], ['components'], ['hooks'], ['store'], ['services', 'data'], ['utils']];
const layerRules = LAYERS.slice(1).map((folders, above) => ({
  target: folders.map((folder) => `./src/${folder}`),
  from: ['navigation', ...LAYERS.slice(0, above + 1).flat()].map((folder) => `./src/${folder}`),
}));

// Node and Chromium have these, but Hermes, the phones' engine, does not.
const notInHermes = (selector) => ({ selector, message: 'Hermes does not have this.' });
const hermesRules = [
  notInHermes('MemberExpression[property.name="toSorted"]'),
  notInHermes('MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]'),
  notInHermes(
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/]',
  ),
  notInHermes('MemberExpression[property.name=/^formatRange/]'),
  notInHermes('MemberExpression[object.name="Iterator"]'),
  notInHermes(
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  ),
];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'coverage', 'dist', 'src/generated', 'test-results'] },
  expo,
  {
    rules: {
      'react/prop-types': 'error',
      'react/no-unused-prop-types': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.js', 'src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerRules }],
      'no-restricted-syntax': ['error', ...hermesRules],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'This bundles every icon font. Use Icon.' },
      ],
    },
  },
  {
    files: ['*.config.js', 'scripts/**', 'e2e/**', '__tests__/**', '__mocks__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
