import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { PRODUCTION_ENTRY_PATH } from '../support/serverProcess.js';
import { createTestSettings } from '../support/testSettings.js';

const { settings, cleanUp } = await createTestSettings();
after(cleanUp);

function runServer(environment) {
  return promisify(execFile)(process.execPath, [PRODUCTION_ENTRY_PATH], {
    env: { ...process.env, ...settings, ...environment },
    timeout: 60_000,
  });
}

test('refuses to start without its programs, and names them', async () => {
  await assert.rejects(runServer({ PATH: settings.MEDIA_DIRECTORY }), {
    code: 1,
    stderr: /ffmpeg, ffprobe, espeak-ng/,
  });
});

test('refuses a MEDIA_DIRECTORY that is not a writable directory', async () => {
  await assert.rejects(runServer({ MEDIA_DIRECTORY: import.meta.filename }), {
    code: 1,
    stderr: /MEDIA_DIRECTORY: cannot write/,
  });
});
