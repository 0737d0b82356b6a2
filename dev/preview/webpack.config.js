const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectRoot = path.resolve(__dirname, '../..');
// End-to-end tests set "production", in which React skips its development checks.
const environment = process.env.PREVIEW_ENVIRONMENT ?? 'development';

// These packages ship JSX, Flow or worklets that Babel must compile.
const TRANSPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-calendars',
  'react-native-collapsible',
  'react-native-css-interop/dist/doctor.js',
  'react-native-drawer-layout',
  'react-native-keyboard-controller',
  'react-native-markdown-display',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-swipe-gestures',
  'react-native-toast-message',
  'react-native-worklets',
];

const babelLoader = {
  loader: 'babel-loader',
  // webpack links ES modules itself.
  options: {
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          disableImportExportTransform: true,
          unstable_transformProfile: 'hermes-stable',
          dev: false,
        },
      ],
    ],
    sourceType: 'unambiguous',
  },
};

module.exports = {
  mode: 'development',
  context: projectRoot,
  entry: './dev/index.web.tsx',
  optimization: {nodeEnv: environment},
  devtool: false,
  stats: 'minimal',
  output: {path: path.join(projectRoot, 'build/preview')},
  cache: {
    type: 'filesystem',
    name: environment,
    cacheDirectory: path.join(projectRoot, 'build/cache/webpack'),
    buildDependencies: {config: [__filename]},
  },
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship their own .web.js files. The app has none.
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {test: /\.tsx?$/, exclude: /node_modules/, use: babelLoader},
      {
        test: /\.(js|tsx?)$/,
        include: TRANSPILED_PACKAGES.map(name =>
          path.join(projectRoot, 'node_modules', name),
        ),
        use: babelLoader,
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/preview/index.html'}),
    // Globals that React Native defines.
    new webpack.DefinePlugin({
      __DEV__: environment === 'development',
      'process.env': JSON.stringify({NODE_ENV: environment}),
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    hot: false,
    static: {
      directory: path.join(projectRoot, 'src/assets/bundled'),
      watch: false,
    },
    compress: false,
    client: {logging: 'none', overlay: {warnings: false}},
  },
};
