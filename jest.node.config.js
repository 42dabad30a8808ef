const nodeProject = {
  testEnvironment: 'node',
  transform: {},
  setupFilesAfterEnv: ['<rootDir>/testing/nodeSetup.js'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{benchmarks,dev,functions,importer,modules}/**/__tests__/**/*.test.js',
      ],
      testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.js$'],
    },
    { ...nodeProject, displayName: 'emulator', testMatch: ['<rootDir>/**/*.emulator.test.js'] },
    {
      ...nodeProject,
      displayName: 'e2e',
      testMatch: ['<rootDir>/e2e/**/*.test.js'],
      globalSetup: '<rootDir>/e2e/support/globalSetup.js',
      globalTeardown: '<rootDir>/e2e/support/globalTeardown.js',
    },
  ],
};
