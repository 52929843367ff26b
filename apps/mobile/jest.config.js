const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Every test runs on a phone that is far from Washington, so a clock time in the phone's own zone fails it.
process.env.TZ = 'Asia/Taipei';

const ES_MODULE_PACKAGES = ['uuid', '@shopify/flash-list'];

function createProject(platform, overrides) {
  // jest-expo does not apply React Compiler, which the app's build does.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The Node.js build sends real requests. The React Native build would use the preset's inert XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
    transform: { '/apps/mobile/.+\\.tsx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`)
    ),
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    ...overrides,
  };
}

module.exports = {
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createProject('ios', {
      testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    }),
    createProject('android', {
      testMatch: ['<rootDir>/__tests__/acceptance/*.test.tsx', '<rootDir>/__tests__/**/*.android.test.ts?(x)'],
    }),
  ],
};
