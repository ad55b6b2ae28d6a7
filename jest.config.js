module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setupProperties.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { configFile: false, presets: ['module:@react-native/babel-preset'] },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!@noble/|uuid/|react-native-fs/)'],
    },
  ],
};
