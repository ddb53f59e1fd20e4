import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { globSync } from 'tinyglobby';

const acceptanceTestPaths = globSync('test/app/*.test.js', { cwd: import.meta.dirname }).filter(
  (path) => readFileSync(new URL(path, import.meta.url), 'utf8').includes('acceptance check'),
);

const createProject = (platform, { testMatch, extraSetupFiles = [] }) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/mobile', '<rootDir>/test/app'],
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  testEnvironment: '<rootDir>/test/app/support/environment.mjs',
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    // These packages ship untranspiled source or font files.
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|pretendard))',
    // These match those names but are already CommonJS.
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset|react-native-svg)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js', ...extraSetupFiles],
});

export default {
  projects: [
    createProject('ios', { testMatch: ['**/*.test.js'] }),
    // Android repeats what differs by platform, and the acceptance checks.
    createProject('android', {
      testMatch: [
        'mobile/device/*.test.js',
        'test/app/platformEvents.test.js',
        ...acceptanceTestPaths,
      ],
      extraSetupFiles: ['<rootDir>/test/app/support/androidSetup.js'],
    }),
  ],
  // The first test of a cold run also waits for Babel.
  testTimeout: 120_000,
  // Jest's default leaves one core idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
