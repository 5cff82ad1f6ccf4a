const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createNativeProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(country-to-currency|lucide-react-native|nativewind|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNative.ts'],
    moduleNameMapper,
  };
}

module.exports = {
  // The first test of a native suite also pays for transforming the app on a cold cache.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: ['<rootDir>/test/support/seedProperties.ts'],
      moduleNameMapper,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
