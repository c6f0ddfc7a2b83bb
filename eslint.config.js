import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/testing/**'];

/** Directories of client/src, highest layer first. A layer may import only later layers. */
const CLIENT_LAYERS = [
  'app',
  'navigation',
  'features',
  'components',
  'hooks',
  'store',
  'sync',
  'services',
  'styles',
].map((directory) => `./client/src/${directory}`);

const importZones = [
  { target: './domain', from: ['./client', './functions', './dev'] },
  { target: './functions', from: ['./client', './dev'] },
  { target: './client', from: ['./functions', './dev'] },
  { target: ['./scripts/build', './scripts/support'], from: './dev' },
  ...CLIENT_LAYERS.slice(1).map((target, index) => ({
    target,
    from: CLIENT_LAYERS.slice(0, index + 1),
  })),
];

const oversizedImports = [
  { name: 'zod', message: 'Import zod/v3, which is 94 KB smaller after gzip.' },
  { name: 'date-fns', message: 'Import each date-fns function by its subpath.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

const HERMES_MESSAGE = 'Not guaranteed on Hermes; see docs/phones.md.';
const HERMES_RESTRICTED_MEMBERS = {
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

/** APIs that pass in Node and Chromium, where the tests run, and are not guaranteed on a phone. */
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      ...Object.entries(HERMES_RESTRICTED_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property })),
      ),
      ...['toSorted', 'toBase64', 'throwIfAborted'].map((property) => ({ property })),
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object:matches([callee.property.name="matchAll"], [arguments.length=0][callee.property.name=/^(keys|values|entries)$/])',
      message: `Spread the iterator into an array first. ${HERMES_MESSAGE}`,
    },
  ],
};

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { paths: oversizedImports, patterns }] };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'domain/generated', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      ...restrictImports([]),
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['client/**'],
    ignores: ['client/src/services/**', ...TEST_FILES],
    rules: restrictImports([
      { regex: '^firebase(/|$)', message: 'Only client/src/services may import firebase.' },
    ]),
  },
  {
    files: ['client/src/sync/**', 'domain/**'],
    rules: restrictImports([
      {
        regex: '^(react|expo|firebase)([-/]|$)',
        message: 'domain/ and client/src/sync must load in plain Node, without React or Firebase.',
      },
    ]),
  },
  {
    files: ['client/**', 'domain/src/**', 'dev/app/**'],
    ignores: ['**/*.web.js', '**/scripts/**', ...TEST_FILES],
    rules: hermesRules,
  },
  {
    files: [
      'functions/**',
      'dev/**',
      'e2e/**',
      'bench/**',
      '**/scripts/**',
      'simulation/**',
      '**/*.cjs',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
