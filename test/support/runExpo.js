import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in `workspace` without a network, and returns its standard output. */
export async function runExpo(workspace, commandArguments, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...commandArguments],
    {
      cwd: path.join(PROJECT_DIRECTORY, workspace),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...environment },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
