import { setTimeout as delay } from 'node:timers/promises';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { WebSocket } from 'ws';

const PROJECT_ROOT_URL = new URL('../../../', import.meta.url);
// pg-boss leaves a timer of this length when it is stopped while a job worker is fetching.
const JOB_QUEUE_STOP_TIMER_MS = 1000;

const countTimers = () =>
  process.getActiveResourcesInfo().filter((type) => type === 'Timeout').length;

/** Exposes Node's own network classes and module loader, which Jest's sandbox replaces. */
export default class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.initialTimerCount = countTimers();
    this.global.nodeRealm = {
      fetch,
      AbortController,
      Blob,
      FormData,
      WebSocket,
      importModule: (projectPath) => import(new URL(projectPath, PROJECT_ROOT_URL)),
    };
  }

  async teardown() {
    // Jest kills a worker that has not exited 500 ms after its last file.
    if (countTimers() > this.initialTimerCount) await delay(JOB_QUEUE_STOP_TIMER_MS);
    await super.teardown();
  }
}
