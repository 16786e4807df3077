const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this workspace, and edits to it must reload.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
