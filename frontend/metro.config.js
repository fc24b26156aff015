const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

require('./tools/buildMapPage')();

const config = getDefaultConfig(__dirname);

// Help articles are bundled as text.
config.resolver.sourceExts.push('md');
config.transformer.babelTransformerPath =
  require.resolve('./metro.markdown.js');

// A screen's modules are evaluated when it first opens, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
