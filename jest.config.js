import { availableParallelism } from 'node:os';

// These files hold no acceptance check and nothing that differs by platform, so one preset runs them.
const IOS_ONLY_TEST_NAMES = [
  'businessConsole',
  'chatModeration',
  'countryAdmin',
  'inbox',
  'moderation',
  'practice',
  'settings',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/mobile', '<rootDir>/test/app'],
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns:
    platform === 'ios' ? [] : IOS_ONLY_TEST_NAMES.map((name) => `/test/app/${name}.test.js`),
  testEnvironment: '<rootDir>/test/app/support/environment.mjs',
  resolver: 'react-native-worklets/jest/resolver.js',
  // These packages ship untranspiled source or font files.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|pretendard))',
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a cold run also waits for Babel.
  testTimeout: 120_000,
  // A whole-app test often waits for the server, so more workers than cores help.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  workerIdleMemoryLimit: '1500MB',
};
