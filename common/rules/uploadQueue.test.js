import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { MINUTE_MS } from './dates.js';
import { CHUNK_BYTES } from './media.js';
import { measureProgress, scheduleRetry, selectNextJob } from './uploadQueue.js';

const now = new Date(0);
const jobsArbitrary = fc.array(
  fc.record({
    state: fc.constantFrom('waiting', 'uploading', 'done', 'failed'),
    wifiOnly: fc.boolean(),
    resumeAtMs: fc.integer({ min: -5, max: 5 }),
  }),
);

test('retries follow after 1, 5 and 30 minutes', () => {
  const delays = [0, 1, 2].map(
    (attempts) => scheduleRetry({ attempts }, { now }).resumeAtMs / MINUTE_MS,
  );
  assert.deepEqual(delays, [1, 5, 30]);
});

test('the third failed retry fails the job', () => {
  assert.equal(scheduleRetry({ attempts: 3 }, { now }).state, 'failed');
});

test('a refusal fails the job at once', () => {
  assert.equal(scheduleRetry({ attempts: 0 }, { isRefused: true, now }).state, 'failed');
});

test('no Wi-Fi-only job is selected on another connection', () => {
  const typeArbitrary = fc.constantFrom('cellular', 'vpn', 'unknown', 'ethernet', 'none');
  assertProperty(jobsArbitrary, typeArbitrary, (jobs, connectionType) => {
    assert.notEqual(selectNextJob(jobs, { connectionType, now })?.wifiOnly, true);
  });
});

test('no waiting or finished job holds up one that is due', () => {
  const dueJob = { state: 'waiting', wifiOnly: false, resumeAtMs: 0 };
  assertProperty(jobsArbitrary, (jobs) => {
    const job = selectNextJob([...jobs, dueJob], { connectionType: 'cellular', now });
    assert.ok(job.resumeAtMs <= 0 && ['waiting', 'uploading'].includes(job.state));
  });
});

test('progress counts whole sent files and the chunks of the current one', () => {
  const progress = measureProgress({
    postDraft: { files: [{ byteCount: 100 }, { byteCount: 3 * CHUNK_BYTES }] },
    uploads: [{ status: 'processing' }, { status: 'uploading', nextChunkIndex: 2 }],
  });
  assert.deepEqual(progress, {
    sentByteCount: 100 + 2 * CHUNK_BYTES,
    totalByteCount: 100 + 3 * CHUNK_BYTES,
  });
});
