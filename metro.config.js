const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A production bundle cannot resolve development code. Of the server it shares only the money parser.
const rootPattern = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  new RegExp(
    String.raw`^${rootPattern}[\\/](dev|test|e2e|server[\\/](node_modules|dev|test|bench|dist))[\\/]`,
  ),
];

module.exports = withNativeWind(config, { input: path.join(__dirname, 'global.css'), inlineRem: 16 });
