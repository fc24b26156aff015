module.exports = function (api) {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
      'nativewind/babel',
    ],
    // Leaves out the Paper components that the app does not use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
