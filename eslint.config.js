const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers that follow it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'services',
  'domain',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const MISSING_INTL_PROPERTIES = [
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: upperLayer === 'navigation' ? ['./types.ts'] : [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_PROPERTIES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(date-fns(/locale)?|es-toolkit(/\\w+)?|react-native-progress)$',
              message: 'Import the single module: Metro bundles everything that an index exports.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
            { target: ['./src/stores', './src/services', './src/domain'], from: './src/locales' },
            { target: './src/stores/*Store.ts', from: './src/stores/*Store.ts' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
