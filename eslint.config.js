const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts'];

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'features', 'scanner', 'sync', 'store', 'domain', 'shared'];

/** Libraries that only `src/adapters/` may import. */
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-application',
  'expo-audio',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-secure-store',
  'react-native-ble-plx',
  'react-native-nfc-manager',
];

const toPath = (directory) => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPath(layer),
    from: LAYERS.slice(0, index + 1).map(toPath),
  })),
  ...readdirSync(join(__dirname, 'src/features')).map((feature) => ({
    target: toPath(`features/${feature}`),
    from: toPath('features'),
    except: [`./${feature}`],
  })),
  { target: toPath('rfid'), from: LAYERS.slice(0, -1).map(toPath) },
  { target: ['sync', 'store', 'domain', 'shared'].map(toPath), from: toPath('rfid') },
  { target: [...LAYERS, 'rfid', 'App.tsx'].map(toPath), from: toPath('adapters') },
  { target: ['./src', './index.ts'], from: './dev' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'android/', 'ios/', 'src/shared/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc reports these faults, and the import plugin parses every dependency to find them.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-imports': ['error', ...DEVICE_LIBRARIES],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
