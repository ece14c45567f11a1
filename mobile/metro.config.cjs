const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These settings are inlined into cached modules, so another value needs another cache.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

module.exports = config;
