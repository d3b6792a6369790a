const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@[^/]+/react-native',
  'fast-check',
  'jsbarcode',
  'nanoid',
  'pure-rand',
];

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testTimeout: 120_000,
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  clearMocks: true,
  // A worker's heap grows with each file, and freeing a large one outlasts Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '200MB',
};
