// Separate from setup.js, so that a unit test does not load these libraries.
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 16;

// The preset's `performance.now` is a mock, which stores each of the scheduler's calls.
performance.now = Date.now;
// The preset requests frames without a delay, so that one loading skeleton occupies a core.
global.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(jest.now()), FRAME_INTERVAL_MS);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The app talks to a real server, whose responses arrive outside any act() scope.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
