const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = 'p-queue|p-timeout|color|@iconify-icons';

const sharedConfig = {
  // p-queue starts its next task in a microtask.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
  // The Node build of axios, so that tests send real HTTP requests to the simulator.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES}|`),
  ),
};

function createRenderProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/rendering.ts', '<rootDir>/test/setup/common.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // Each file that renders the app leaves memory behind, which slows the worker down.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
    },
    createRenderProject('ios'),
    createRenderProject('android'),
  ],
};
