const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const {defineConfig} = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');
const importRules = require('./scripts/lint/importRules');

const TEST_FILES = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**'];

module.exports = defineConfig(
  {ignores: ['.cache', 'android', 'dist', 'generated', 'ios', 'vendor']},
  eslint.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    plugins: {'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {'@typescript-eslint/explicit-function-return-type': 'off'},
  },
  {...importRules, ignores: TEST_FILES},
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|@?(react|firebase))',
              message: 'domain/ is pure TypeScript for the app and the server.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/NAME; Metro would bundle every icon.',
            },
          ],
        },
      ],
    },
  },
);
