// A job advances by one request at a time. Each is safe to repeat when its response is lost.
import { ApiError } from '@majung/common/ApiError.js';
import { CHUNK_BYTES } from '@majung/common/rules/media.js';
import { createUpload } from '../state/uploadQueueStore.js';
import { deleteDraftFiles, rejectUnreadableFile } from './draftFileService.js';
import { sendChunk } from './mediaService.js';

const POLLING_INTERVAL_MS = 1000;

/** Failed media is forgotten, so that a retry sends the file again under a new `uploadId`. */
function recordMedia({ store }, job, upload, { id, status, nextChunkIndex, errorCode }) {
  const updatedUpload =
    status === 'failed' ? createUpload() : { ...upload, mediaId: id, status, nextChunkIndex };
  const uploads = job.uploads.map((item) => (item === upload ? updatedUpload : item));
  store.getState().updateJob(job.id, { uploads });
  if (status === 'failed') throw new ApiError(errorCode, `Media ${id} failed`);
}

async function sendNextChunk(context, job, upload) {
  const { uploadId, nextChunkIndex: chunkIndex } = upload;
  const { path, byteCount } = job.postDraft.files[job.uploads.indexOf(upload)];
  const bytes = await context.device.fileSystem
    .readRange(path, { offset: chunkIndex * CHUNK_BYTES, length: CHUNK_BYTES })
    .catch(rejectUnreadableFile);
  const media = await sendChunk(context, { uploadId, byteCount, chunkIndex, bytes });
  recordMedia(context, job, upload, media);
}

async function pollProcessing(context, job, upload) {
  const { apiClient, device, signal, store } = context;
  const media = await apiClient.get(`/media/${upload.mediaId}`, { signal });
  recordMedia(context, job, upload, media);
  if (media.status !== 'processing') return;
  const resumeAtMs = device.clock.now().getTime() + POLLING_INTERVAL_MS;
  store.getState().updateJob(job.id, { resumeAtMs });
}

async function publishPost({ apiClient, device, signal, store, onPublished }, job) {
  const { files, ...fields } = job.postDraft;
  const mediaIds = job.uploads.map(({ mediaId }) => mediaId);
  const body = { ...fields, clientId: job.id, mediaIds };
  const post = await apiClient.post('/posts', { body, signal });
  store.getState().updateJob(job.id, { state: 'done', postId: post.id, postedAt: post.createdAt });
  onPublished();
  await deleteDraftFiles(device, files);
}

/** Sends the job's next request and stores its result. */
export function advanceJob(context, job) {
  const unsentUpload = job.uploads.find(({ status }) => status === 'uploading');
  if (unsentUpload) return sendNextChunk(context, job, unsentUpload);
  const processingUpload = job.uploads.find(({ status }) => status === 'processing');
  if (processingUpload) return pollProcessing(context, job, processingUpload);
  return publishPost(context, job);
}
