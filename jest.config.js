const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  roots: ['<rootDir>/src', '<rootDir>/../test/screens'],
  setupFiles: ['<rootDir>/../test/screens/setup.js'],
  testMatch: ['**/*.test.ts?(x)'],
  // Metro uses these sources. The worklets plugin does not recognise the precompiled builds.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|'),
  ),
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  },
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/knowledge', '<rootDir>/backend', '<rootDir>/frontend/test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
