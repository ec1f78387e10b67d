// Each layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'core', 'services', 'domain'];

const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-ble-plx',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
].map(name => ({name, message: 'Only adapters in src/services/native/ import native libraries.'}));

const LUCIDE_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Metro does not tree-shake; import lucide-react-native/icons/<name>.',
};

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  rules: {
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    'import/no-duplicates': 'error',
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {'@typescript-eslint/consistent-type-imports': 'error'},
    },
    {
      files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
      excludedFiles: ['**/*.test.*'],
      extends: ['plugin:@typescript-eslint/recommended-type-checked'],
      parserOptions: {project: ['tsconfig.json', 'dev/tsconfig.json'], tsconfigRootDir: __dirname},
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/require-await': 'off',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['**/*.test.*'],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: LAYERS.map(layer => `./src/${layer}`),
                from: './src/navigation',
                except: ['./routes.ts'],
              },
              {
                target: ['./src/theme', './src/utils'],
                from: LAYERS.slice(0, -1).map(layer => `./src/${layer}`),
              },
              ...require('node:fs')
                .readdirSync(`${__dirname}/src/screens`)
                .map(screen => ({
                  target: `./src/screens/${screen}`,
                  from: './src/screens',
                  except: [`./${screen}`],
                })),
              {target: ['./App.tsx', './src'], from: ['./dev', './test']},
            ],
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {paths: [...NATIVE_PACKAGES, LUCIDE_ROOT], patterns: ['**/native/*']},
        ],
        // Hermes lacks these.
        'no-restricted-globals': ['error', 'Buffer', 'TextDecoder', 'structuredClone'],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
            property => ({object: 'Intl', property}),
          ),
        ],
      },
    },
    {
      files: ['src/services/native/**/*.ts'],
      rules: {'@typescript-eslint/no-restricted-imports': 'off'},
    },
    {
      // Wire protocols use checksums and flag bits.
      files: ['src/services/bluetooth/**', 'dev/fakes/bluetooth/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react*', '*redux*']},
        ],
      },
    },
  ],
};
