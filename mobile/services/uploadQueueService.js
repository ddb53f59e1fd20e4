import { getJobStatus } from '@majung/common/rules/uploadQueue.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppRuntime, useDevice } from '../contexts/AppContext.js';
import { useConnectionType } from '../hooks/useConnection.js';
import { useLocale } from '../hooks/useLocale.js';
import { i18n } from '../locales/index.js';
import { useStoreApi, useStoreState } from '../state/storeHooks.js';
import { uploadQueueStore } from '../state/uploadQueueStore.js';
import { showToast } from '../utils/toasts.js';
import { useApiClient } from './apiHooks.js';
import { deleteDraftFiles } from './draftFileService.js';
import { POSTS_KEY } from './postService.js';
import { startUploadWorker } from './uploadWorker.js';
import { useEnqueueWrite } from './writeQueueService.js';

/** Sends the signed-in account's queued posts for as long as the app is open. */
export function useUploadWorker() {
  const { connectionStore, device } = useAppRuntime();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const store = useStoreApi(uploadQueueStore);

  useEffect(
    () =>
      startUploadWorker({
        apiClient,
        connectionStore,
        device,
        store,
        onPublished() {
          queryClient.invalidateQueries({ queryKey: POSTS_KEY });
          showToast(i18n.t('uploads.publishedToast'));
        },
        onFailed: () => showToast(i18n.t('uploads.failedToast'), 'error'),
      }),
    [apiClient, connectionStore, device, queryClient, store],
  );
}

/** Returns the jobs, oldest first, each with the `status` of `getJobStatus`. */
export function useUploadJobs() {
  const connectionType = useConnectionType();
  const jobs = useStoreState(uploadQueueStore, (state) => state.jobs);
  return jobs.map((job) => ({ ...job, status: getJobStatus(job, connectionType) }));
}

/** Returns what most needs the user's attention, such as "1 waiting for Wi-Fi", or null. */
export function useUploadSummary() {
  const { t } = useLocale();
  const unfinishedJobs = useUploadJobs().filter(({ status }) => status !== 'done');
  for (const status of ['failed', 'waitingForWifi', 'offline']) {
    const count = unfinishedJobs.filter((job) => job.status === status).length;
    if (count > 0) return t(`uploads.summary.${status}`, { count });
  }
  const count = unfinishedJobs.length;
  return count > 0 ? t('uploads.summary.uploading', { count }) : null;
}

export function useUploadActions() {
  const device = useDevice();
  const apiClient = useApiClient();
  const store = useStoreApi(uploadQueueStore);
  const enqueueWrite = useEnqueueWrite();
  const { updateJob, removeJob, convertJobToDraft } = store.getState();

  function deleteServerRecords({ id: clientId, uploads }) {
    // The server may have created the post although its response never arrived.
    if (uploads.every(({ status }) => status === 'ready')) {
      const path = `/posts?clientId=${clientId}`;
      enqueueWrite({
        kind: 'postCancellation',
        method: 'delete',
        path,
        invalidatedKeys: [POSTS_KEY],
      });
    }
    // A failure is ignored, because the server also deletes abandoned uploads by itself.
    const mediaIds = uploads.map(({ mediaId }) => mediaId).filter(Boolean);
    Promise.allSettled(mediaIds.map((id) => apiClient.delete(`/media/${id}`)));
  }

  return {
    sendJobNow: ({ id }) => updateJob(id, { wifiOnly: false, resumeAtMs: 0 }),
    retryJob: ({ id }) =>
      updateJob(id, { state: 'waiting', attempts: 0, error: null, resumeAtMs: 0 }),

    async cancelJob(job) {
      removeJob(job.id);
      deleteServerRecords(job);
      await deleteDraftFiles(device, job.postDraft.files);
    },

    /** Replaces the current draft, if there is one. */
    async reopenJob(job) {
      const replacedFiles = store.getState().draft?.files ?? [];
      convertJobToDraft(job);
      deleteServerRecords(job);
      await deleteDraftFiles(device, replacedFiles);
    },
  };
}

export function useHasDraft() {
  return useStoreState(uploadQueueStore, (state) => state.draft !== null);
}
