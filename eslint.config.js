const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const clipOwnership = require('./eslint/clipOwnership');
const layers = require('./eslint/layers');

const TESTS = ['**/*.test.{ts,tsx}', '**/tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '.cache', '.expo', 'android', 'ios', 'public', 'test-results', '**/drizzle']),
  expo,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These read every dependency's source, and the type check and the bundlers already cover them.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A browser ignores this space, but on a phone text outside <Text> is an error.',
        },
      ],
    },
  },
  layers,
  clipOwnership,
]);
