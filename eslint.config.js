const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Top to bottom. A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'providers',
  'services',
  'storage',
  'device',
  'theme',
  'i18n',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((upperLayer) => ({
    target: `src/${layer}`,
    from: `src/${upperLayer}`,
    except: upperLayer === 'navigation' ? ['routes.ts'] : [],
  })),
);

const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'styled-components/*'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictImports(files, group) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report', 'coverage']),
  expoConfig,
  {
    // The compiler makes these checks, and the rules are slow because they parse dependencies.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'src/components', from: ['src/services', 'src/storage'] },
            { target: 'src', from: ['dev', 'test', 'bench'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Intl.RelativeTimeFormat',
          'Intl.Segmenter',
          'Intl.ListFormat',
          'Intl.DisplayNames',
          'Intl.Locale',
        ]
          .map((name) => name.split('.'))
          .map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['src/{navigation,screens,hooks,providers}/**'], ['react-native-paper']),
  restrictImports(['src/{services,storage}/**'], UI_PACKAGES),
  restrictImports(['src/domain/**'], [...UI_PACKAGES, 'drizzle-*']),
]);
