const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The default of 14 would make one Tailwind spacing unit 3.5 pt instead of 4.
  inlineRem: 16,
});
