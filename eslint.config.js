const reactNativeConfig = require('@react-native/eslint-config/flat');

const APP_FILES = ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'];
const PHONE_ONLY_FILES = ['index.js', 'src/services/device/native/**'];

const deviceOnlyImports = {
  group: [
    '@bam.tech/react-native-image-resizer',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'react-native-blob-util',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    '**/device/native/**',
  ],
  message: 'Only src/services/device/native/ may import this. Call useDevice() instead.',
};

const deviceOnlyApis = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: 'Call useDevice(), or render ConfirmModal in place of Alert.',
};

const developmentImports = {
  group: ['**/dev/**', '**/__tests__/**', '**/e2e/**', 'react-dom', 'react-native-web'],
  message: 'Release code must not depend on development tooling.',
};

const iconIndexImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by path: the index adds every icon to the bundle.',
};

// Node and Chromium have all of these, so tests and the preview would not reveal their absence.
const HERMES_MESSAGE = 'Missing or incomplete in React Native on Hermes.';
const missingProperties = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
];
const missingGlobals = [
  'URL',
  'URLSearchParams',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

module.exports = [
  { ignores: ['android', 'ios', 'server', '.data', 'test-results', 'src/types/api.generated.ts'] },
  ...reactNativeConfig,
  { rules: { 'no-void': ['warn', { allowAsStatement: true }] } },
  {
    files: APP_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [iconIndexImport, deviceOnlyApis],
          patterns: [developmentImports, deviceOnlyImports],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map(property => ({ ...property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: PHONE_ONLY_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [iconIndexImport], patterns: [developmentImports] },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Use a colour from @theme/colors.',
        },
      ],
    },
  },
];
