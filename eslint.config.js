const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');
const reactNative = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

const typeScript = ['**/*.{ts,tsx,mts}'];
const tests = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'];

function foldersIn(parent) {
  const folder = path.join(__dirname, parent);
  return existsSync(folder) ? readdirSync(folder) : [];
}

const inSrc = (...layers) => layers.map(layer => `src/${layer}`);

/** The shared parts that stand on a device service. */
const deviceParts = ['map', 'permissions', 'photos', 'scanner'];

const plainShared = [
  ...foldersIn('src/shared').filter(name => name !== 'components'),
  ...foldersIn('src/shared/components')
    .filter(name => !deviceParts.includes(name))
    .map(name => `components/${name}`),
].map(name => `src/shared/${name}`);

const parts = [
  { target: ['src', 'web'], from: ['server', 'e2e', 'bench', 'scripts'] },
  { target: 'server', from: ['src', 'web', 'e2e', 'bench', 'scripts'] },
  { target: 'core', from: ['src', 'web', 'server', 'e2e', 'bench', 'scripts'] },
].map(zone => ({ ...zone, message: 'The app and server share only core.' }));

const layers = [
  { target: inSrc('features'), from: inSrc('app') },
  { target: inSrc('services', 'shared'), from: inSrc('app', 'features') },
  { target: plainShared, from: inSrc('services') },
  {
    target: inSrc('theme', 'config', 'i18n'),
    from: inSrc('app', 'features', 'services', 'shared'),
  },
].map(zone => ({ ...zone, message: 'Nothing imports upward.' }));

const featureDoors = ['src', 'server'].flatMap(side => {
  const features = foldersIn(`${side}/features`);
  return features.map(feature => ({
    target: [
      ...foldersIn(side).filter(name => name !== 'features'),
      ...features
        .filter(other => other !== feature)
        .map(other => `features/${other}`),
    ].map(name => `${side}/${name}`),
    from: `${side}/features/${feature}`,
    except: ['index.ts', 'testing'],
    message: 'A feature is reached only through its index.ts.',
  }));
});

const restrictPaths = zones => ({
  'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones }],
});

/** Types may cross these lines; code may not. */
const forbid = (message, group) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [{ group, message, allowTypeImports: true }] },
  ],
});

const deviceLibraries = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@sentry/*',
  'barcode-detector',
  'react-native-encrypted-storage',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-skeleton-placeholder',
  'react-native-vision-camera*',
];

const deviceMessage = 'Device code and .web twins live in services or shared.';

module.exports = [
  { ignores: ['dist', '.cache', 'android', 'ios', 'data*', 'test-results'] },
  ...reactNative,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      // `void` marks a result that is dropped on purpose.
      'no-void': 'off',
      ...restrictPaths([...parts, ...layers, ...featureDoors]),
    },
  },
  {
    ...reactNative.find(({ plugins }) => plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { globals: { URL: 'readonly' } },
  },
  {
    files: typeScript,
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: typeScript,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // A test may set up the whole app or server around its subject.
    files: tests,
    rules: restrictPaths(parts),
  },
  {
    // Any cycle between features passes through one of these.
    files: ['{src,server}/features/*/index.ts'],
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['core/**/*.ts'],
    ignores: tests,
    rules: forbid('core does no I/O and draws nothing.', [
      'node:*',
      'react*',
      'axios',
      'fastify',
      'kysely',
    ]),
  },
  {
    files: ['src/{app,features}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: deviceLibraries, message: deviceMessage }] },
      ],
    },
  },
  {
    files: ['src/{app,features}/**/*.{web,ios,android,native}.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: deviceMessage },
      ],
    },
  },
  {
    files: ['src/features/*/screens/**/*.tsx'],
    ignores: tests,
    rules: forbid('Screens get data through hooks.', [
      '**/*.api',
      '@tanstack/*',
      'axios',
    ]),
  },
  {
    files: ['server/**/*.routes.ts'],
    rules: forbid('Routes call services.', ['**/*.queries', 'kysely']),
  },
  {
    files: ['server/**/*.service.ts'],
    rules: forbid('Routes call services, not the reverse.', ['**/*.routes']),
  },
  {
    files: ['server/**/*.queries.ts'],
    rules: forbid('Services call queries, not the reverse.', [
      '**/*.routes',
      '**/*.service',
    ]),
  },
];
