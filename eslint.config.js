const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const layers = ['app', 'features', 'store', 'commands', 'db', 'core'];

const toZone = (target, sources) => ({
  target: `./src/${target}`,
  from: sources.map((source) => `./src/${source}`),
});

const importZones = [
  ...layers.slice(1).map((layer, index) => toZone(layer, layers.slice(0, index + 1))),
  toZone('features', ['commands', 'db']),
  toZone('core', ['services', 'design', 'i18n']),
  ...['design', 'i18n', 'widgets'].map((layer) => toZone(layer, layers.slice(0, -1))),
  ...[...layers, 'design', 'i18n', 'services', 'App.tsx'].map((layer) => toZone(layer, ['native'])),
  { target: ['./src', './index.tsx'], from: './dev' },
];

const barrelImports = ['lucide-react-native', '@expo-google-fonts/manrope'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the barrel bundles the whole package.',
}));

const hermesMessage = 'Hermes does not implement this reliably, and Jest does not detect that.';

const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: hermesMessage }));

const restrictedSyntax = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|take|drop|find|some|every|reduce|forEach|flatMap|toArray)$/]' +
      ':matches([callee.object.callee.name=/^iterate/], [callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0])',
    message: `Iterator helper: ${hermesMessage}`,
  },
  {
    selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
    message: 'A transaction callback must be synchronous, or a throw does not roll back.',
  },
];

const clockReads = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
  message: 'Read the time from the Clock service.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['index.tsx', '{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': ['error', 'crypto', 'Iterator', '__DEV__'],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/native/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax, clockReads] },
  },
  {
    files: ['src/core/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'core imports only from core.' }] },
      ],
    },
  },
]);
