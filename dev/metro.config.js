const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// src/, assets/ and node_modules/ are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(data|venv)[\\/]/].flat();

module.exports = config;
