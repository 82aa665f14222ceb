const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];
const BASE_LAYERS = ['ui', 'theme', 'i18n', 'storage', 'sync', 'services'];
const FEATURES = [
  'account',
  'attendance',
  'authenticator',
  'billing',
  'browserLink',
  'calendar',
  'courses',
  'coursework',
  'discussions',
  'home',
  'notifications',
  'registration',
  'settings',
  'university',
  'widget',
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  {
    target: ['./index.ts', './src', './core', './functions', './extension', './scripts'],
    from: ['./dev', './test'],
    message: 'Only tests import dev/.',
  },
  {
    target: toSourcePaths([...BASE_LAYERS, ...FEATURES, 'app', 'navigation', 'screens']),
    from: './src/platform',
    message: 'Only entry points import src/platform/.',
  },
  {
    target: toSourcePaths(FEATURES),
    from: toSourcePaths(['screens', 'navigation', 'app']),
    message: 'A feature does not import screens, navigation or app.',
  },
  {
    target: toSourcePaths(BASE_LAYERS),
    from: toSourcePaths([...FEATURES, 'screens', 'navigation', 'app']),
    message: 'A base layer does not import features.',
  },
  { target: ['./core', './functions', './extension'], from: './src' },
  { target: ['./core', './src', './extension'], from: './functions' },
];

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/dist/', '**/.expo/', '.emulators/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typescript.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['core/src/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|react|expo|@?firebase)' }] },
      ],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document'],
    },
  },
]);
