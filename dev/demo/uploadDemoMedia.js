import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { processMedia } from '@majung/backend/services/media/processing.js';
import { createApiClient } from '@majung/mobile/services/apiClient.js';

const POLLING_INTERVAL_MS = 50;

/** Uploads the bytes of a photo or video as `user`, and resolves to the ready media. */
export async function uploadDemoMedia(context, user, bytes) {
  const apiClient = createApiClient({
    transport: { apiUrl: `http://127.0.0.1:${context.config.port}`, fetch },
    getToken: () => user.token,
  });
  const body = new FormData();
  body.append('uploadId', randomUUID());
  body.append('chunkIndex', '0');
  body.append('chunkCount', '1');
  body.append('chunk', new Blob([bytes]));
  const { id } = await apiClient.post('/media', { body });

  // A test server runs no workers. Where a worker has taken the job, this call returns at once.
  await processMedia(context, id);
  let media = await apiClient.get(`/media/${id}`);
  while (media.status === 'processing') {
    await delay(POLLING_INTERVAL_MS);
    media = await apiClient.get(`/media/${id}`);
  }
  if (media.status === 'failed') throw new Error(`Media ${id} failed with ${media.errorCode}`);
  return media;
}
