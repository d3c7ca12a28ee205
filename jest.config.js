const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = 'nativewind|@lingui|@messageformat|@formatjs';

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFiles: ['<rootDir>/test/support/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-module.js',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { '\\.po$': '<rootDir>/test/support/po-transformer.js' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
