const {createTransformer} = require('babel-jest').default;

// Omits NativeWind, which has no effect in Jest, and syntax transforms that Node does not need.
module.exports = createTransformer({
  configFile: false,
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        lazyImportExportTransform: () => true,
        unstable_transformProfile: 'hermes-stable',
        dev: false,
      },
    ],
  ],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
});
