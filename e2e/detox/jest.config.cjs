module.exports = {
  testMatch: ['<rootDir>/acceptance.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 600_000,
  maxWorkers: 1,
  globalSetup: './global-setup.cjs',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
};
