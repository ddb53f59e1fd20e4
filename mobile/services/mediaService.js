import { ApiError } from '@majung/common/ApiError.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { CHUNK_BYTES, countChunks } from '@majung/common/rules/media.js';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useSession } from '../state/storeHooks.js';
import { useApiClient, useApiMutation } from './apiHooks.js';
import { ALL_QUERIES_KEY } from './queryCache.js';

const MAX_PHOTO_SIDE = 2048;
const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;
const PHOTO_POLLING_INTERVAL_MS = 300;
const MAX_PHOTO_POLL_COUNT = 200;

/** Returns the image or video source of a media file. `variant` is `file` or `thumbnail`. */
export function useMediaSource(id, variant) {
  const { apiUrl } = useDevice().transport;
  const token = useSession((session) => session.token);
  return useMemo(
    () => ({
      uri: `${apiUrl}/media/${id}/${variant}`,
      ...(token && { headers: { Authorization: `Bearer ${token}` } }),
    }),
    [apiUrl, id, variant, token],
  );
}

/** Resolves to the URI of a picked photo as a JPEG of a size that is worth sending. */
export async function convertPickedPhoto({ mediaPicker }, asset) {
  try {
    return (await mediaPicker.convertToJpeg(asset, MAX_PHOTO_SIDE)).uri;
  } catch (error) {
    throw new ApiError('MEDIA_UNSUPPORTED', `The photo cannot be decoded: ${error.message}`);
  }
}

/** Sends one chunk of a file of `byteCount` bytes, and resolves to the media record. */
export function sendChunk(
  { apiClient, device, signal },
  { uploadId, byteCount, chunkIndex, bytes },
) {
  const body = new FormData();
  body.append('uploadId', uploadId);
  body.append('chunkIndex', String(chunkIndex));
  body.append('chunkCount', String(countChunks(byteCount)));
  body.append('chunk', device.transport.createFilePart(bytes));
  return apiClient.post('/media', { body, signal, timeoutMs: CHUNK_TIMEOUT_MS });
}

async function waitUntilProcessed(apiClient, uploadedMedia) {
  let media = uploadedMedia;
  for (let pollCount = 0; media.status === 'processing'; pollCount += 1) {
    if (pollCount === MAX_PHOTO_POLL_COUNT) {
      throw new ApiError('TIMEOUT', `Media ${media.id} is still processing`);
    }
    await new Promise((resolve) => setTimeout(resolve, PHOTO_POLLING_INTERVAL_MS));
    media = await apiClient.get(`/media/${media.id}`);
  }
  if (media.status === 'failed') throw new ApiError(media.errorCode, `Media ${media.id} failed`);
  return media;
}

/** Returns `uploadPhoto(asset)`, which sends a picked photo at once and resolves to ready media. */
export function usePhotoUpload() {
  const device = useDevice();
  const apiClient = useApiClient();

  return useCallback(
    async (asset) => {
      const fileBytes = await device.fileSystem.readUri(await convertPickedPhoto(device, asset));
      const upload = { uploadId: randomUUID(), byteCount: fileBytes.length };
      let media;
      for (let chunkIndex = 0; chunkIndex < countChunks(upload.byteCount); chunkIndex += 1) {
        const bytes = fileBytes.slice(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
        media = await sendChunk({ apiClient, device }, { ...upload, chunkIndex, bytes });
      }
      return waitUntilProcessed(apiClient, media);
    },
    [apiClient, device],
  );
}

/** Its variable is a picked photo, or null to remove the avatar. */
export function useAvatarUpdate() {
  const uploadPhoto = usePhotoUpload();
  const updateSession = useSession((session) => session.updateSession);
  return useApiMutation({
    async sendRequest(apiClient, asset) {
      const mediaId = asset && (await uploadPhoto(asset)).id;
      return apiClient.put('/me/avatar', { body: { mediaId } });
    },
    onSuccess: (account) => updateSession({ account }),
    // Any list can show the avatar.
    invalidatedKeys: [ALL_QUERIES_KEY],
  });
}
