const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SHIPPED = ['index.js', 'App.js', 'src/**'];

/** A folder of src/ imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'i18n',
  'domain',
  'constants',
].map((layer) => `src/${layer}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run down the layers only.',
  })),
  {
    target: ['src/screens', 'src/components'],
    from: ['src/services/store', 'src/services/device'],
    message: 'Views reach the store and the phone through hooks.',
  },
  {
    target: ['index.js', 'App.js', 'src'],
    from: ['dev', 'test', 'bench'],
    message: 'Nothing that ships may import development code.',
  },
];

const bannedImports = [
  ...['date-fns', 'date-fns/locale', '@expo/vector-icons', '@expo-google-fonts/m-plus-1p'].map(
    (name) => ({ name, message: 'Import by subpath: the index bundles the whole package.' }),
  ),
  { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
];

// Node and Chromium have all of these, so no test would notice.
const missingFromHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((ban) => ({ ...ban, message: 'Hermes lacks it on one phone or both.' }));

const bannedSyntax = [
  {
    selector: "Property[key.name='notation'][value.value='compact']",
    message: 'Hermes has no compact notation on iOS.',
  },
  {
    selector:
      ":matches(BinaryExpression, SwitchCase) > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'What a browser lacks is a service that the dev entry hands in.',
  },
];

const clockReading = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'The rules read no clock: take the date or time as an argument.',
};

const reactImports = {
  regex: '^@?(react|expo)([-/]|$)',
  message: 'The rules know neither React nor the phone.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expo,
  // big.js and i18next document the very default imports that these rules suspect.
  { rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' } },
  {
    files: SHIPPED,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-imports': ['error', { paths: bannedImports }],
      'no-restricted-properties': [
        'error',
        ...missingFromHermes,
        { property: 'localeCompare', message: 'It is slow in Hermes on Android.' },
      ],
      'no-restricted-syntax': ['error', ...bannedSyntax],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: bannedImports, patterns: [reactImports] }],
      'no-restricted-syntax': ['error', ...bannedSyntax, clockReading],
    },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', '{bench,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
