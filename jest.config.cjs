/** Libraries that are published only as ES modules, which jest must compile. */
const ES_MODULES = [
  'd3-',
  'internmap',
  '@noble',
  'lucide',
  'p-',
  'flat',
  'kdbush',
  'lineclip',
  'polylabel',
  'tinyqueue',
];

function projectFor(platform) {
  const { transform, transformIgnorePatterns, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [libraries, ...plugins] = transformIgnorePatterns;
  return {
    displayName: preset.displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`), ...plugins],
    // There is no XMLHttpRequest here, so requests leave through Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/native-modules.ts'],
  };
}

// Components, on each phone's tree. Everything else runs under vitest.
module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/native/support/start-backend.cjs',
  testTimeout: 120_000,
};
