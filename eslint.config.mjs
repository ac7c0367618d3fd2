import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/{tests,testing}/**', '**/jest*'];

/** Forbids files in mobile/src/`layer` from importing any of `forbiddenLayers`. */
function restrictLayer(layer, forbiddenLayers) {
  return {
    target: `./mobile/src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./mobile/src/${forbiddenLayer}`),
    message: 'Imports run one way: screens, hooks, services, then store, domain and adapters.',
  };
}

const REACT_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'providers'];

const IMPORT_ZONES = [
  {
    target: ['./mobile', './panel'],
    from: ['./dev', './e2e', './benchmarks'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: ['./mobile/src/*.tsx', './mobile/src/adapters/*.ts', './mobile/src/!(adapters)/**'],
    from: './mobile/src/adapters/native',
    message: 'Only mobile/index.tsx imports the native adapters.',
  },
  restrictLayer('hooks', ['navigation', 'screens']),
  restrictLayer('components', ['navigation', 'screens']),
  restrictLayer('services', REACT_LAYERS),
  restrictLayer('store', [...REACT_LAYERS, 'services']),
  restrictLayer('domain', [...REACT_LAYERS, 'services', 'store']),
];

export default defineConfig([
  globalIgnores([
    '**/{dist,.expo,.venv,target,test-results}/',
    'api-client/src/',
    'mobile/android/',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // tsc checks imported names, and these rules parse every dependency again to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{mobile,panel}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-imports': ['error', { patterns: ['@hushblock/dev', '@hushblock/preview'] }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
]);
