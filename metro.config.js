const { existsSync, readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFile = `${__dirname}/.env`;
const settings = [process.env.SERVER_URL, process.env.SENTRY_DSN, existsSync(envFile) && readFileSync(envFile)];

// Babel writes these into the bundle, and Metro's cache would keep the old ones after they change.
module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion: settings.join() });
