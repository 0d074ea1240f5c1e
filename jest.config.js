module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/', '<rootDir>/test/schema/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: ['node_modules/(?!(react-native|@react-native|@react-navigation))'],
  testTimeout: 60000,
};
