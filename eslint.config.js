const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** The directories of src/, lowest first. Each may import only from its own row and those before it. */
const LAYERS = [
  ['contract', 'design', 'config'],
  ['domain'],
  ['i18n'],
  ['device', 'validation', 'printing'],
  ['network', 'stores'],
  ['query'],
  ['queue'],
  ['services'],
  ['hooks'],
  ['components'],
].map((names) => names.map((name) => `./src/${name}`));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/*.gen.ts'] },
  expoConfig,
  {
    files: ['{app,src,dev,scripts}/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An adapter's method is async by its interface, whatever the implementation needs.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./app', './src', './index.tsx'], from: ['./dev', './test', './e2e'] },
            ...LAYERS.map((target, index) => ({
              target,
              from: ['./app', ...LAYERS.slice(index + 1).flat()],
            })),
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass browser behaviour in from dev/ as an adapter.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from src/design/tokens.ts.',
        },
      ],
    },
  },
  { files: ['src/design/tokens.ts'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
