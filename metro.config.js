const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedServerDirectory = serverDirectory.replace(/[^\w]/g, '\\$&');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${escapedServerDirectory}`)] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
