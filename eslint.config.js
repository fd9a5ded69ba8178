const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of `src` that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['components', 'hooks', 'actions', 'db', 'services', 'domain', 'ui'],
  components: ['hooks', 'actions', 'db', 'services', 'domain', 'ui'],
  hooks: ['actions', 'db', 'services', 'domain', 'ui'],
  actions: ['db', 'services', 'domain'],
  device: ['db', 'services', 'domain'],
  services: ['db', 'domain'],
  db: ['domain'],
  domain: [],
  ui: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const NATIVE_SERVICE_MODULES = [
  'expo-audio',
  'expo-crypto',
  'expo-file-system',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-system-ui',
  'expo-widgets',
  'react-native-haptic-feedback',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'android/', 'ios/', 'dist/', 'coverage/', 'src/db/migrations/']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { paths: [...NATIVE_SERVICE_MODULES, 'lucide-react-native'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='dayjs']",
          message: 'Read the time from the Clock service, and use dayjs.utc for arithmetic.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset)|toLocale(Date|Time)String)$/]',
          message: 'Hermes caches the local offset. Use getWallClock from domain/time-zone.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
