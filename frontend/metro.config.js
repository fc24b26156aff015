const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Help articles are bundled as text.
config.resolver.sourceExts.push('md');
config.transformer.babelTransformerPath =
  require.resolve('./metro.markdown.js');

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
