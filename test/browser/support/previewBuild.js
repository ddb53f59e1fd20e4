import { once } from 'node:events';
import path from 'node:path';
import express, { static as serveStatic } from 'express';
import { PROJECT_DIRECTORY, runExpo } from '../../support/runExpo.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

export async function buildPreview() {
  await runExpo('dev', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
}

/** Serves the result of `buildPreview` on loopback. Returns `{ url, stop }`. */
export async function servePreview() {
  const app = express();
  app.use(serveStatic(OUTPUT_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
