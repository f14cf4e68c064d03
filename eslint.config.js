const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'services',
  'utils',
  'constants',
  'types',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e'];

const SOURCE_FILES = LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const RESTRICTED_IMPORTS = [
  {
    name: '@expo/vector-icons',
    message: 'The index bundles every icon font. Import @expo/vector-icons/Ionicons.',
  },
];
const SQLITE_IMPORT = {
  name: 'expo-sqlite',
  message: 'Only services/database may import expo-sqlite.',
};
const NAVIGATION_PATTERN = { group: ['@react-navigation/*'], message: 'Import from expo-router.' };

const APIS_MISSING_ON_HERMES = [
  'toSorted',
  'groupBy',
  'formatToParts',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
];
const FORMATTER_ALLOCATING_APIS = ['localeCompare', 'toLocaleString', 'toLocaleDateString'];

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '**/.expo/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...SOURCE_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((layer, index) => ({
            target: layer,
            from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
          })),
        },
      ],
      'no-restricted-imports': [
        'error',
        { paths: [...RESTRICTED_IMPORTS, SQLITE_IMPORT], patterns: [NAVIGATION_PATTERN] },
      ],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'The app uses no network.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_ON_HERMES.map((property) => ({
          property,
          message: 'Hermes lacks this API.',
        })),
        ...FORMATTER_ALLOCATING_APIS.map((property) => ({
          property,
          message: 'Each call allocates a native formatter on Hermes. Use utils/formatters.',
        })),
      ],
    },
  },
  {
    files: ['services/database/**'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
  {
    files: ['utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', '@expo/*'] },
      ],
    },
  },
]);
