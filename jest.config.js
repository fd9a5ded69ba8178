const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['lucide-react-native', 'p-limit', 'p-timeout', 'yocto-queue'];
const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Lucide's icons are .mjs files, which the preset does not transform.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  // The first test of a file compiles every route when the cache is cold.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.ts?(x)',
      '<rootDir>/src/device/**/*.test.ts?(x)',
    ]),
  ],
};
