const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A release bundle inlines the address, and Metro's cache would otherwise keep the previous one.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
