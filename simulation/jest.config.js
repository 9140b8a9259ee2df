module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
};
