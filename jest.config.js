const preset = require('@react-native/jest-preset');

// These publish ES modules only, or resolve to them under React Native's conditions.
const compile = (...names) => [`node_modules/(?!(.*/node_modules/)?(${names.join('|')}))`];

// Babel would take minutes over the libraries on a first run.
const swc = parser => ['@swc/jest', { jsc: { parser, transform: { react: { runtime: 'automatic' } } } }];

const phone = (platform, transform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: ['<rootDir>/**/*.test.tsx'],
  transform: {
    ...transform,
    'node_modules/(?!@?react-native/).*\\.m?js$': swc({ syntax: 'ecmascript', jsx: true }),
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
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
      transform: { '\\.m?[jt]s$': swc({ syntax: 'typescript' }) },
      // Each use of a global is slow in Jest's sandbox.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object'],
      transformIgnorePatterns: compile('get-port', 'fastify-type-provider-zod'),
    },
    phone('ios', { '^(?!.*node_modules).*\\.tsx?$': swc({ syntax: 'typescript' }) }),
    // Here our own code goes through the preset's Babel, as it does for a phone.
    phone('android'),
  ],
};
