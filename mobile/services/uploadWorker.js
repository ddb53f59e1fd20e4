import {
  isConnectionAllowed,
  scheduleRetry,
  selectNextJob,
} from '@majung/common/rules/uploadQueue.js';
import { createUpload } from '../state/uploadQueueStore.js';
import { isRefusal } from './apiClient.js';
import { advanceJob } from './uploadSteps.js';

// The server deletes media that waits for its post for days. The phone still has the files.
const EXPIRED_MEDIA_CODES = ['NOT_FOUND', 'MEDIA_UNAVAILABLE'];

/** Works through the jobs in `store`, one request at a time. Returns a function that stops it. */
export function startUploadWorker(context) {
  const { store, connectionStore, device, onFailed } = context;
  const { application, clock, network } = device;
  const { updateJob } = store.getState();
  let activeRequest = null;
  let isRunning = false;
  let isSuspended = false;
  let resumeTimer;

  function recordFailure(job, error) {
    const hasExpired = EXPIRED_MEDIA_CODES.includes(error.code);
    const isRefused = !hasExpired && (isRefusal(error) || error.code === 'MEDIA_FILE_UNREADABLE');
    const retry = scheduleRetry(job, { isRefused, now: clock.now() });
    updateJob(job.id, {
      ...retry,
      error: { code: error.code, details: error.details },
      ...(hasExpired && { uploads: job.uploads.map(createUpload), resumeAtMs: 0 }),
    });
    if (retry.state === 'failed') onFailed(error);
  }

  async function runStep(job) {
    const controller = new AbortController();
    activeRequest = { jobId: job.id, controller };
    if (job.state !== 'uploading') updateJob(job.id, { state: 'uploading', error: null });
    try {
      await advanceJob({ ...context, signal: controller.signal }, job);
    } catch (error) {
      // Losing the connection, the foreground or the session is not a failed attempt.
      const isConnected = isConnectionAllowed(job, await network.getConnectionType());
      if (controller.signal.aborted || !isConnected) return;
      if (error.status === 401 || !application.isInForeground()) isSuspended = true;
      else recordFailure(job, error);
    } finally {
      activeRequest = null;
    }
  }

  async function runJobs() {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(resumeTimer);
    for (;;) {
      const connectionType = await network.getConnectionType();
      const now = clock.now();
      const job = selectNextJob(store.getState().jobs, { connectionType, now });
      if (!job || isSuspended) break;
      if (job.resumeAtMs > now.getTime()) {
        resumeTimer = setTimeout(runJobs, job.resumeAtMs - now.getTime());
        break;
      }
      await runStep(job);
    }
    isRunning = false;
  }

  function handleQueueChange({ jobs }, previousState) {
    if (jobs === previousState.jobs) return;
    const isCancelled = activeRequest && !jobs.some(({ id }) => id === activeRequest.jobId);
    if (isCancelled) activeRequest.controller.abort();
    runJobs();
  }

  function handleConnectionChange({ connectionType }, previousState) {
    // NetInfo also notifies its listeners of an unchanged type, whenever that is read.
    if (connectionType === previousState.connectionType) return;
    activeRequest?.controller.abort();
    runJobs();
  }

  function handleForegroundChange(isInForeground) {
    if (!isInForeground) return;
    // The system may have closed the request's connection while the app was suspended.
    activeRequest?.controller.abort();
    isSuspended = false;
    runJobs();
  }

  const unsubscribeFunctions = [
    store.subscribe(handleQueueChange),
    connectionStore.subscribe(handleConnectionChange),
    application.subscribeToForeground(handleForegroundChange),
  ];
  runJobs();

  return function stopWorker() {
    isSuspended = true;
    clearTimeout(resumeTimer);
    activeRequest?.controller.abort();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
