import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];

/** For each directory of `src`, the others that it may import. All may import `functions/domain`. */
const ALLOWED_IMPORTS = {
  config: [],
  theme: [],
  utils: [],
  services: ['utils'],
  context: ['utils'],
  adapters: ['utils', 'theme'],
  hooks: ['context', 'utils'],
  components: ['theme', 'utils', 'hooks/media', 'hooks/useServices.js'],
  screens: ['hooks', 'components', 'theme', 'config', 'utils'],
  navigation: ['screens', 'hooks', 'components', 'theme', 'config', 'utils'],
};

/** Tests run on V8, so they would pass with these. */
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `src/${directory}`,
    from: 'src',
    except: [directory, ...allowedDirectories],
  })),
  { target: ['index.js', 'src'], from: ['dev', 'tests', 'benchmarks', 'functions/src'] },
  { target: 'functions', from: ['src', 'dev', 'tests', 'benchmarks'] },
  { target: 'functions/domain', from: 'functions/src' },
];

function forbidLibraries(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores([
    '.output',
    '.dev-data',
    '**/.expo',
    '**/android',
    '**/ios',
    'dev/functions/watched',
    'dev/preview/public',
  ]),
  expoConfig,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 250, skipBlankLines: true }],
      // These concern inlining by the bundler, and the app reads no environment variable.
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
      // These parse every imported library, which costs minutes and misreads CommonJS.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: true, typescript: true },
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  forbidLibraries(
    ['src/services/**', 'functions/domain/**'],
    ['react', 'react-native*', '@react-native*/*', 'expo', 'expo-*'],
    'Services and domain rules run in plain Node. Receive the capability as an adapter.',
  ),
  forbidLibraries(
    ['src/{screens,components,hooks,navigation}/**'],
    ['firebase', 'firebase/*'],
    'Only services call Firebase.',
  ),
  {
    files: ['index.js', 'src/**', 'functions/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((member) => ({ ...member, message: 'Hermes lacks it.' })),
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
    },
  },
  { files: TEST_FILES, rules: { 'max-lines': 'off' } },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['tests/support/browser/test.js'], rules: { 'no-empty-pattern': 'off' } },
]);
