const { availableParallelism } = require('node:os');

// With Expo's fetch, a Firebase Auth request never completes under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'entities',
  'otpauth',
  'pbf',
];

function createProject(platform, testMatch) {
  const preset = `jest-expo/${platform}`;
  const [packagePattern, ...otherPatterns] = require(
    `${preset}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    preset,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
    modulePathIgnorePatterns: ['<rootDir>/.emulators/'],
    transformIgnorePatterns: [
      packagePattern.replace('(.pnpm|', `(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core unused, which is half of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 3),
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.tsx']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
