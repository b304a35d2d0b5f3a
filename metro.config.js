const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.sourceExts.push('sql', 'md');
config.resolver.assetExts.push('wasm');
config.transformer.babelTransformerPath = require.resolve('./scripts/text-transformer.js');

/** In a browser, by the name that they are imported under. Each file says why. */
const STAND_INS = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', './scripts/sqlite-disk.js'],
  ['react-native-svg', './src/platform/svg.web.ts'],
]);

config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && STAND_INS.has(name)
    ? { type: 'sourceFile', filePath: require.resolve(STAND_INS.get(name)) }
    : context.resolveRequest(context, name, platform);

// A module then runs when it is first used, so start-up runs only what the dashboard needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
