const createJestProject = (platform, roots) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|lucide-react-native|@reduxjs|@sentry|react-redux|immer))',
  ],
});

module.exports = {
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createJestProject('ios', ['<rootDir>/src', '<rootDir>/test']),
    // The remaining unit tests do not depend on the platform.
    createJestProject('android', ['<rootDir>/src/services/native', '<rootDir>/test']),
  ],
};
