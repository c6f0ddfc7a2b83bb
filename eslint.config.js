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
    files: ['functions/**', 'dev/**', 'e2e/**', 'bench/**', '**/scripts/**', 'simulation/**'],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
