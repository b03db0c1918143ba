const SCREEN_TESTS = [
  '<rootDir>/src/*.test.js',
  '<rootDir>/src/{adapters,components,hooks,navigation,screens}/**/*.test.js',
];

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/.output/', '<rootDir>/.dev-data/'] };

/** These projects run native ES modules, which needs `node --experimental-vm-modules`. */
function createNodeProject(displayName, testMatch, options) {
  return { ...sharedOptions, displayName, testMatch, transform: {}, ...options };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: SCREEN_TESTS,
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpScreenTests.js'],
  };
}

export default {
  projects: [
    createNodeProject('unit', [
      '<rootDir>/src/{config,services,theme,utils}/**/*.test.js',
      '<rootDir>/{benchmarks,dev,functions}/**/*.test.js',
    ]),
    createNodeProject(
      'emulator',
      ['<rootDir>/tests/{access,rules,functions,services}/**/*.test.js'],
      {
        globalSetup: '<rootDir>/tests/support/jest/startStack.js',
        globalTeardown: '<rootDir>/tests/support/jest/stopStack.js',
        setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpEmulatorTests.js'],
      },
    ),
    createNodeProject('integration', ['<rootDir>/tests/integration/**/*.test.js']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
