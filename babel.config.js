const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    production: {
      // Without the runtime's version, Babel copies its newer helpers into every module.
      presets: [
        [
          'module:@react-native/babel-preset',
          {enableBabelRuntime: runtimeVersion},
        ],
      ],
    },
  },
  overrides: [
    {
      test: filePath => filePath === require.resolve('./index.js'),
      plugins: [['module:react-native-dotenv', {quiet: true}]],
    },
  ],
};
