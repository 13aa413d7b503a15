const preset = require('@react-native/jest-preset');

// These publish ES modules only, or resolve to them under React Native's conditions.
const compile = (...names) => [`node_modules/(?!(.*/node_modules/)?(${names.join('|')}))`];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest', '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: compile(
    '@?react-native',
    '@react-navigation',
    '@sentry',
    '@reduxjs',
    'react-redux',
    'immer',
    '@hookform',
    'd3-',
    'internmap',
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // Each may run a server: enough to fill two cores, and few enough for PostgreSQL's connections.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
          },
        ],
      },
      transformIgnorePatterns: compile('get-port', 'fastify-type-provider-zod'),
    },
    phone('ios'),
    phone('android'),
  ],
};
