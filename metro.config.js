const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  // Tailwind's spacing scale is a 4-point grid only at 16; nativewind defaults to 14.
  inlineRem: 16,
});
