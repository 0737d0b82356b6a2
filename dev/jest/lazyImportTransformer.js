const {createTransformer} = require('babel-jest').default;

module.exports = createTransformer({
  presets: [
    [
      'module:@react-native/babel-preset',
      {lazyImportExportTransform: () => true},
    ],
  ],
});
