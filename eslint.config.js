const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'theme', 'utils'];
const PHONE_ONLY_DIRECTORIES = ['components/native', 'services/native/expo', 'modules'];
// The tests run on Node, so they would not detect a call to one of these.
const NODE_ONLY_METHODS = ['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), 'dev', '__tests__'],
}));

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/{dist,vendor,.expo,.venv,.*_cache}', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: PHONE_ONLY_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: PHONE_ONLY_DIRECTORIES.map((directory) => `@/${directory}/*`),
              message: 'Only index.ts imports this. Read it from useNativeServices().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'dev/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
      ],
    },
  },
  {
    files: [...LAYERS, 'dev'].map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-properties': [
        'error',
        ...NODE_ONLY_METHODS.map((property) => ({ property, message: 'Hermes may lack it.' })),
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
