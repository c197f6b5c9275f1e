// A zone with daylight saving, so that nothing passes only because Date is in UTC.
process.env.TZ = 'America/New_York';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['/dist/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'node', testMatch: ['<rootDir>/**/*.test.ts'] },
    ...['ios', 'android'].map((platform) => ({
      ...shared,
      displayName: platform,
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        // The source that phones get. Jest would take a compiled copy, whose worklets Babel misses.
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      },
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeMocks.js'],
    })),
  ],
};
