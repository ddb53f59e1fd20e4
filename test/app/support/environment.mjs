import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { WebSocket } from 'ws';

const PROJECT_ROOT_URL = new URL('../../../', import.meta.url);

/** Exposes Node's own network classes and module loader, which Jest's sandbox replaces. */
export default class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRealm = {
      fetch,
      AbortController,
      Blob,
      FormData,
      WebSocket,
      importModule: (projectPath) => import(new URL(projectPath, PROJECT_ROOT_URL)),
    };
  }
}
