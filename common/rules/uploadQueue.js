import { MINUTE_MS } from './dates.js';
import { CHUNK_BYTES } from './media.js';

const RETRY_DELAY_MINUTES = [1, 5, 30];

/** Only `wifi` counts as Wi-Fi: behind `vpn` or `unknown` there may be mobile data. */
export function isConnectionAllowed({ wifiOnly }, connectionType) {
  return wifiOnly ? connectionType === 'wifi' : connectionType !== 'none';
}

/**
 * Returns `done`, `failed`, `waitingForWifi`, `offline`, `retrying`, `processing`, `uploading` or
 * `waiting` (for its turn).
 */
export function getJobStatus(job, connectionType) {
  if (['done', 'failed'].includes(job.state)) return job.state;
  if (!isConnectionAllowed(job, connectionType)) return job.wifiOnly ? 'waitingForWifi' : 'offline';
  if (job.error) return 'retrying';
  return job.uploads.some(({ status }) => status === 'uploading') ? job.state : 'processing';
}

/** Returns the first job that may send at `now`, else the one that may send soonest, else nothing. */
export function selectNextJob(jobs, { connectionType, now }) {
  const candidates = jobs.filter(
    (job) => !['done', 'failed'].includes(job.state) && isConnectionAllowed(job, connectionType),
  );
  return (
    candidates.find(({ resumeAtMs }) => resumeAtMs <= now.getTime()) ??
    candidates.sort((a, b) => a.resumeAtMs - b.resumeAtMs)[0]
  );
}

/** Returns a job's fields after a failed attempt. A refused request is not repeated. */
export function scheduleRetry(job, { isRefused, now }) {
  const attempts = job.attempts + 1;
  const delayMinutes = RETRY_DELAY_MINUTES[job.attempts];
  if (isRefused || !delayMinutes) return { attempts, state: 'failed' };
  return { attempts, state: 'waiting', resumeAtMs: now.getTime() + delayMinutes * MINUTE_MS };
}

export function measureProgress({ postDraft, uploads }) {
  let sentByteCount = 0;
  let totalByteCount = 0;
  for (const [index, { byteCount }] of postDraft.files.entries()) {
    const { status, nextChunkIndex } = uploads[index];
    sentByteCount += status === 'uploading' ? nextChunkIndex * CHUNK_BYTES : byteCount;
    totalByteCount += byteCount;
  }
  return { sentByteCount, totalByteCount };
}
