const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A directory of src/ may import only from its own and later layers. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks', 'theme'],
  ['atoms'],
  ['core'],
  ['models'],
];

const NATIVE_DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-ble-plx',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/core/device/android imports a native device library.',
};

const ANDROID_SERVICES = {
  regex: 'device/(android|specs)/',
  message: 'Use DeviceServices. Only an entry point imports the Android implementations.',
};

const REACT = {
  regex: '^(react|react-native|jotai)$',
  allowTypeImports: true,
  message: 'src/core and src/models do not depend on React.',
};

function createUpwardImportPattern(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const forbidden = ['dev', 'test', ...LAYERS.slice(0, layerIndex).flat()];
  return {
    regex: `^(\\.\\./)+(${forbidden.join('|')})/`,
    message: `src/${directory} must not import from: ${forbidden.join(', ')}.`,
  };
}

function restrictImports(glob, patterns) {
  return { files: [glob], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['**/build/**', 'coverage/**'] },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['test/**'],
    rules: { 'jest/no-disabled-tests': 'error', 'jest/no-focused-tests': 'error' },
  },
  ...LAYERS.flat().map((directory) =>
    restrictImports(`src/${directory}/**`, [
      createUpwardImportPattern(directory),
      NATIVE_DEVICE_LIBRARIES,
      ANDROID_SERVICES,
      ...(['core', 'models'].includes(directory) ? [REACT] : []),
    ]),
  ),
  restrictImports('src/core/device/{android,specs}/**', [createUpwardImportPattern('core')]),
];
