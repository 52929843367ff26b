const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Every test runs on a phone that is far from Washington, so a clock time in the phone's own zone fails it.
process.env.TZ = 'Asia/Taipei';

const ES_MODULE_PACKAGES = ['uuid', '@shopify/flash-list'];

/** Babel would spend a third of a run with a cold cache on these. */
const ESBUILD_PATTERN =
  '/(packages/core|node_modules/(react-native-reanimated|@react-navigation|@sentry|@shopify|uuid))/.+\\.[jt]sx?$';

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
    transform: {
      [ESBUILD_PATTERN]: '<rootDir>/test/esbuild-transformer.js',
      '/apps/mobile/.+\\.tsx?$': ['babel-jest', { caller }],
    },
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
  // The default leaves one of two cores idle, and each further worker repeats the others' transforms.
  maxWorkers: 2,
  testSequencer: '<rootDir>/test/sequencer.js',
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
