const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only the layers listed after it.
const LAYERS = [
  'app',
  'components',
  'src/hooks',
  'src/store',
  'src/services',
  'src/db',
  'src/domain',
];
const PRODUCTION_PATHS = ['index.ts', 'app', 'components', 'src', 'modules'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `${layer} must not import a higher layer.`,
}));
const toolingZone = {
  target: PRODUCTION_PATHS,
  from: ['dev', 'scripts', '__tests__', 'e2e'],
  message: 'Production code must not import development tooling.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'output', 'android', 'ios', 'coverage'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      // TypeScript already checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|zustand|i18next|node:)',
              message: 'src/domain must stay free of React, Expo and I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      // Visible text must come from the translations.
      'react/jsx-no-literals': ['error', { allowedStrings: ['·', '×', '%', '–'] }],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    // Playwright names its fixture callback `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
