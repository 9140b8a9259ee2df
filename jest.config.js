const roots = ['<rootDir>/src', '<rootDir>/dev'];

/** Components and adapters run under both phone presets. */
function createPhoneProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
