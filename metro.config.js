// Lets this file import TypeScript.
require('tsx/cjs');
const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { checkBundleSettings } = require('./config/settings');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite', 'wasm', 'html');
config.resolver.sourceExts.push('sql');
config.resolver.blockList.push(
  ...['dist', 'test-results', 'server', '.cache'].map(
    (folder) => new RegExp(`^${path.join(__dirname, folder, path.sep).replace(/\W/g, '\\$&')}`),
  ),
);
// The web build bakes these settings into a cached module, which would otherwise keep their old values.
config.cacheVersion = JSON.stringify(getConfig(__dirname).exp.extra);

if (process.env.STAND_INS) config.resolver.resolveRequest = require('./tests/standIns/resolver');

const styled = withNativeWind(config, {
  input: './src/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

// Xcode and Gradle make a release's bundle through here, where both its platform and its mode are known.
const { getTransformOptions } = styled.transformer;
styled.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  checkBundleSettings(options, process.env, __dirname);
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = styled;
