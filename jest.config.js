const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'frontend',
  roots: ['<rootDir>/src', '<rootDir>/../test/screens'],
  setupFiles: ['<rootDir>/../test/screens/setup.js'],
  testMatch: ['**/*.test.ts?(x)'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/knowledge', '<rootDir>/backend', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
