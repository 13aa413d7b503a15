// Each layer may import only from those after it.
const LAYERS = [['navigation'], ['screens'], ['components'], ['redux'], ['sync', 'services'], ['storage', 'devices']];

const inSrc = names => names.map(name => `./src/${name}`);
const TOOLING = ['./dev', './test', './bench'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: inSrc(layer), from: inSrc(LAYERS.slice(0, index + 1).flat()) })),
  {
    target: [...inSrc([...LAYERS.flat(), 'constants', 'styles', 'types']), './App.tsx', './dev'],
    from: './src/native',
    message: 'Only index.js builds the native devices.',
  },
  { target: './src/native', from: inSrc(LAYERS.slice(0, -1).flat()) },
  { target: ['./src', './App.tsx', './domain'], from: './server' },
  { target: ['./domain', './server'], from: ['./src', './App.tsx'] },
  {
    target: ['./src', './domain', './server', './App.tsx', './index.js'],
    from: TOOLING,
    message: 'Shipped code takes nothing from tooling.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android', 'ios', 'build', 'test-results', '!.*.js'],
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: {
    'no-console': 'error',
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
      files: ['src/**', 'domain/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        // Hermes lacks these, and no test here would notice.
        'no-restricted-globals': ['error', 'TextDecoder', 'structuredClone', 'Buffer', 'window', 'document'],
        'no-restricted-properties': [
          'error',
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
            object: 'Intl',
            property,
          })),
          { property: 'formatToParts' },
        ],
      },
    },
    {
      files: ['domain/**'],
      excludedFiles: ['*.test.*'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'node:*'] }] },
    },
    { files: ['*.test.*'], rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
