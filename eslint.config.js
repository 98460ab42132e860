const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

// In each list, a directory may import only from the directories after it.
const LAYER_LISTS = [
  ['test', 'dev', 'frontend', 'knowledge'],
  ['test', 'dev', 'backend', 'knowledge'],
  ['app', 'screens', 'components', 'api', 'store', 'lib', 'theme', 'types'].map(
    (layer) => `frontend/src/${layer}`,
  ),
  ['domain', 'chart', 'state', 'base'].map((layer) => `frontend/src/components/${layer}`),
  ['api', 'domain', 'clients'].map((layer) => `backend/src/${layer}`),
  ['frontend', 'backend'],
  ['backend', 'frontend'],
];

const restrictedZones = LAYER_LISTS.flatMap((layers) =>
  layers.slice(1).map((layer, index) => ({ target: layer, from: layers.slice(0, index + 1) })),
);

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

module.exports = defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'test-results/',
      'playwright-report/',
      'knowledge/content/index.ts',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    // These parse every imported package, which is slow, and tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: restrictedZones }],
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: ['frontend/src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Import colours from theme/tokens.ts.',
        },
      ],
    },
  },
  {
    files: ['knowledge/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }] },
  },
  // require() defers content and screens until first use, and jest.mock factories need it.
  { rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.js', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
);
