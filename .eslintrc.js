const NATIVE_ONLY_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-camera-kit',
  'react-native-document-scanner-plugin',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-passkey',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];

// Node and Chromium have these APIs, so no test would reveal their absence on a phone.
const HERMES_MESSAGE = 'Hermes does not implement this Intl API.';
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_INTL_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
];

// Metro does not tree-shake, so these package roots would bloat the bundle.
const PACKAGE_ROOT_IMPORTS = [
  { name: 'date-fns', message: "Import each function from 'date-fns/<name>'." },
  {
    name: 'lucide-react-native',
    message: "Import each icon from 'lucide-react-native/icons/<name>'.",
  },
  {
    name: 'react-native-gifted-charts',
    message: "Import from 'react-native-gifted-charts/dist/LineChart'.",
  },
];
const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/__tests__/**'],
  message: 'Release code must not import development code.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_PACKAGES, './**/native/**', '../**/native/**'],
  message: 'Use the injected `services` object; adapters live in src/native/.',
};

function restrictImports(patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: PACKAGE_ROOT_IMPORTS, patterns },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: [
    '/server/',
    '/android/',
    '/ios/',
    '/vendor/',
    '/src/api/generated/',
  ],
  rules: { 'no-undef': 'error' },
  overrides: [
    {
      files: ['index.js', 'App.jsx', 'src/**'],
      rules: {
        ...restrictImports([DEV_IMPORTS, NATIVE_IMPORTS]),
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          ...MISSING_INTL_CONSTRUCTORS.map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...MISSING_INTL_METHODS.map(property => ({
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['index.js', 'src/native/**'],
      rules: restrictImports([DEV_IMPORTS]),
    },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    { files: ['dev/preview/**'], env: { browser: true } },
    {
      files: ['*.mjs', 'e2e/**'],
      env: { node: true, browser: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      // Playwright's fixture callback is named `use`, and fixtures destructure their first parameter.
      rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
    },
  ],
};
