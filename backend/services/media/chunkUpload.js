import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { MAX_MEDIA_BYTES } from '@majung/common/rules/media.js';
import * as mediaModel from '../../models/mediaModel.js';
import { getChunkDirectoryKey, getChunkKey, identifyFormat } from './mediaFiles.js';
import { enqueueProcessing } from './processing.js';

export const MAX_UNFINISHED_UPLOAD_COUNT = 50;
const MAX_UNFINISHED_BYTES = 3 * MAX_MEDIA_BYTES;

/** Commits the row before any file is stored, so that the cleanup job can find every file. */
function registerUpload({ database, clock }, { uploaderId, uploadId, chunkCount }) {
  return database.transaction(async (transaction) => {
    await mediaModel.lockUploads(transaction, uploaderId);
    if (await mediaModel.findUpload(transaction, { uploaderId, uploadId })) return;

    const { uploadCount } = await mediaModel.measureUnfinishedUploads(transaction, uploaderId);
    if (uploadCount >= MAX_UNFINISHED_UPLOAD_COUNT) {
      throw new ApiError('UPLOAD_LIMIT_REACHED', `${uploadCount} uploads are unfinished`);
    }
    const updatedAt = clock.now();
    await mediaModel.insertUpload(transaction, { uploaderId, uploadId, chunkCount, updatedAt });
  });
}

async function checkByteLimits(transaction, media, chunkByteCount) {
  if (media.receivedByteCount + chunkByteCount > MAX_MEDIA_BYTES) {
    throw new ApiError('MEDIA_TOO_LARGE', `The chunks exceed ${MAX_MEDIA_BYTES} bytes`);
  }
  const { byteCount } = await mediaModel.measureUnfinishedUploads(transaction, media.uploaderId);
  if (byteCount + chunkByteCount > MAX_UNFINISHED_BYTES) {
    const message = `Unfinished uploads exceed ${MAX_UNFINISHED_BYTES} bytes`;
    throw new ApiError('UPLOAD_LIMIT_REACHED', message);
  }
}

async function getCompletionColumns(fileStorage, media) {
  const format = await identifyFormat(fileStorage, media);
  return format
    ? { status: 'processing', kind: format.kind }
    : { status: 'failed', errorCode: 'MEDIA_UNSUPPORTED' };
}

async function appendChunk(transaction, context, media, { chunkIndex, file }) {
  const { fileStorage } = context.adapters;
  await checkByteLimits(transaction, media, file.size);
  await fileStorage.storeFile(file.path, getChunkKey(media.id, chunkIndex));

  const receivedChunkIndexes = [...media.receivedChunkIndexes, chunkIndex];
  const isComplete = receivedChunkIndexes.length === media.chunkCount;
  const changes = {
    receivedChunkIndexes,
    receivedByteCount: media.receivedByteCount + file.size,
    updatedAt: context.clock.now(),
    ...(isComplete && (await getCompletionColumns(fileStorage, media))),
  };
  const updatedMedia = await mediaModel.updateMedia(transaction, { id: media.id }, changes);
  if (changes.status === 'processing') await enqueueProcessing(transaction, context, updatedMedia);
  return updatedMedia;
}

/** Stores one chunk and returns the media row. Chunks come in any order, and a repeat is ignored. */
export async function storeChunk(context, chunk) {
  const { uploaderId, uploadId, chunkIndex, chunkCount } = chunk;
  await registerUpload(context, chunk);

  const storedMedia = await context.database.transaction(async (transaction) => {
    const media = await mediaModel.findUpload(transaction, { uploaderId, uploadId });
    requireRecord(media && media.status !== 'deleted', `Upload ${uploadId}`);
    if (chunkCount !== media.chunkCount) {
      throw new ApiError('CONFLICT', `chunkCount is ${chunkCount}, but was ${media.chunkCount}`);
    }
    if (media.receivedChunkIndexes.includes(chunkIndex)) return media;
    return appendChunk(transaction, context, media, chunk);
  });
  if (storedMedia.status === 'failed') {
    await context.adapters.fileStorage.deleteDirectory(getChunkDirectoryKey(storedMedia.id));
  }
  return storedMedia;
}
