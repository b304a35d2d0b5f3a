const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.sourceExts.push('sql', 'md');
config.resolver.assetExts.push('wasm');
config.transformer.babelTransformerPath = require.resolve('./scripts/text-transformer.js');

// In a browser, one of expo-sqlite's files is replaced. See docs/engineering/library-patches.md.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' && name === './wa-sqlite/AccessHandlePoolVFS'
    ? { type: 'sourceFile', filePath: require.resolve('./scripts/sqlite-disk.js') }
    : context.resolveRequest(context, name, platform);

// A module then runs when it is first used, so start-up runs only what the dashboard needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
