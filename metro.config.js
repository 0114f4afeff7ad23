const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const envFileContents = readdirSync(__dirname)
  .filter(name => name.startsWith('.env'))
  .map(name => readFileSync(path.join(__dirname, name), 'utf8'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the server's address, and Metro's cache would otherwise keep an old one.
  cacheVersion: JSON.stringify([
    process.env.LIDWELL_SERVER_URL,
    envFileContents,
  ]),
});
