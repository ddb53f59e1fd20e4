import { randomUUID } from 'node:crypto';
import { getMediaDirectoryKey } from '@majung/backend/services/media/mediaFiles.js';
import { glob } from 'tinyglobby';
import { uploadDemoMedia } from '../../dev/demo/uploadDemoMedia.js';
import { createPhotoBytes, createVideoBytes } from './mediaFixtures.js';

/** Resolves to a ready, unattached photo of `user`: `{ id, url, thumbnailUrl, ... }`. */
export async function uploadPhoto(server, user) {
  return uploadDemoMedia(server.context, user, await createPhotoBytes());
}

export async function uploadVideo(server, user) {
  return uploadDemoMedia(server.context, user, await createVideoBytes());
}

/** Starts the supertest request for one chunk. */
export function postChunk(
  user,
  bytes,
  { uploadId = randomUUID(), chunkIndex = 0, chunkCount = 1 } = {},
) {
  return user
    .post('/media')
    .field({ uploadId, chunkIndex, chunkCount })
    .attach('chunk', bytes, 'upload.jpg');
}

/** Resolves to the sorted names of the files stored for `media`. */
export async function listStoredFiles(server, media) {
  const directory = server.context.adapters.fileStorage.getPath(getMediaDirectoryKey(media.id));
  return (await glob('**', { cwd: directory })).sort();
}
