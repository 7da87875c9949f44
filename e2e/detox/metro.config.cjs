const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'node_modules'].map((folder) => resolve(__dirname, '../..', folder));

module.exports = config;
