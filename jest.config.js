const reactNativePreset = require('@react-native/jest-preset');

/** Plain TypeScript tests (*.test.ts), with no React Native set-up. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/arbitraries/setup.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!@noble/|uuid/|react-native-fs/)'],
};

/** Tests that render the app (*.test.tsx) with the native modules' own Jest set-ups. */
function createPlatformProject(platform) {
  return {
    ...reactNativePreset,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/app/environment.js',
    fakeTimers: { enableGlobally: true },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      ...reactNativePreset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    transform: {
      ...reactNativePreset.transform,
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      'node_modules/(?!.*(react-native|@react-navigation|nativewind|@noble|uuid|immer|redux))',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};
