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
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeMocks.js'],
    })),
  ],
};
