import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from './waitUntil.js';

export const PRODUCTION_ENTRY_PATH = path.join(import.meta.dirname, '../../backend/server.js');

/**
 * Starts the production entry point, or `entryPath`, as a child process and waits for /health.
 * `stdout` is a stdio option for the log, and `pipe` collects it in `logLines`. Returns
 * `{ url, child, logLines, stop(signal) }`.
 */
export async function startServerProcess(
  settings,
  { entryPath = PRODUCTION_ENTRY_PATH, stdout = 'ignore' } = {},
) {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logLines = [];
  if (child.stdout) createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const url = `http://127.0.0.1:${settings.PORT}`;

  async function isHealthy() {
    if (child.exitCode !== null) throw new Error(`${entryPath} exited with code ${child.exitCode}`);
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }
  await waitUntil(isHealthy, { timeoutMs: 60_000 });

  return {
    url,
    child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitPromise;
    },
  };
}
