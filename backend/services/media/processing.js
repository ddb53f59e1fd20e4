import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '@majung/common/ApiError.js';
import * as mediaModel from '../../models/mediaModel.js';
import { toApiError } from '../../utils/toApiError.js';
import {
  getChunkDirectoryKey,
  getMediaDirectoryKey,
  getVariantKey,
  identifyFormat,
  listChunkKeys,
} from './mediaFiles.js';
import { convertPhoto, createPlaceholder, createThumbnail } from './photoConversion.js';

/** Separate queues keep a photo from waiting behind a video. */
export const PROCESSING_JOB_BY_KIND = { photo: 'process-photo', video: 'process-video' };
const LEASE_DURATION_MS = 20_000;
const LEASE_RENEWAL_INTERVAL_MS = 5000;
const MAX_ATTEMPT_COUNT = 3;

export function enqueueProcessing(transaction, { jobQueue }, { id, kind }) {
  return jobQueue.enqueueJob(transaction, PROCESSING_JOB_BY_KIND[kind], { mediaId: id });
}

async function writePhoto(_context, _media, { inputPath, outputPath }) {
  const { bytes, ...dimensions } = await convertPhoto(inputPath);
  await writeFile(outputPath, bytes);
  return { ...dimensions, posterPath: outputPath };
}

async function writeVideo({ adapters }, media, { inputPath, outputPath }) {
  const { container } = await identifyFormat(adapters.fileStorage, media);
  const posterPath = `${outputPath}-poster`;
  const dimensions = await adapters.transcoder.transcodeVideo(
    { path: inputPath, container },
    { videoPath: outputPath, posterPath },
  );
  return { ...dimensions, posterPath };
}

/** Stores the served files, and resolves to the columns that describe them. */
function storeVariants(context, media) {
  const { fileStorage } = context.adapters;
  return fileStorage.withTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'input');
    const outputPath = path.join(directory, 'output');
    const thumbnailPath = path.join(directory, 'thumbnail');
    await fileStorage.concatenateFiles(listChunkKeys(media), inputPath);

    const writeOutput = media.kind === 'video' ? writeVideo : writePhoto;
    const { posterPath, ...columns } = await writeOutput(context, media, { inputPath, outputPath });
    const thumbnail = await createThumbnail(posterPath);
    await writeFile(thumbnailPath, thumbnail);

    await fileStorage.storeFile(outputPath, getVariantKey(media, 'file'));
    await fileStorage.storeFile(thumbnailPath, getVariantKey(media, 'thumbnail'));
    return { ...columns, placeholder: await createPlaceholder(thumbnail) };
  });
}

/** Resolves to the media's final columns, or rejects when another attempt could succeed. */
async function attemptProcessing(context, media) {
  if (media.attemptCount > MAX_ATTEMPT_COUNT) {
    return { status: 'failed', errorCode: 'MEDIA_PROCESSING_FAILED' };
  }
  try {
    return { status: 'ready', ...(await storeVariants(context, media)) };
  } catch (error) {
    const { code } = toApiError(error);
    if (!(error instanceof ApiError) && code !== 'STORAGE_FULL') throw error;
    context.logger.warn({ error, mediaId: media.id }, 'Media processing failed');
    return { status: 'failed', errorCode: code };
  }
}

/** Renews a lease while it works. If the process dies, `resumeProcessing` finds the lease expired. */
export async function processMedia(context, id) {
  const { adapters, clock, database, logger } = context;
  const createLease = () => ({
    leaseExpiresAt: new Date(clock.now().getTime() + LEASE_DURATION_MS),
  });
  const media = await mediaModel.acquireLease(database, { id, now: clock.now(), ...createLease() });
  if (!media) return;

  const updateIfProcessing = (connection, changes) =>
    mediaModel.updateMedia(connection, { id, status: 'processing' }, changes);
  const renewalTimer = setInterval(() => {
    updateIfProcessing(database, createLease()).catch((error) =>
      logger.warn({ error, mediaId: id }, 'Lease renewal failed'),
    );
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    const columns = await attemptProcessing(context, media);
    // In this order, a database outage keeps the original for the next attempt, and no kill leaves
    // it behind a finished record.
    await database.transaction(async (transaction) => {
      await updateIfProcessing(transaction, { ...columns, updatedAt: clock.now() });
      await adapters.fileStorage.deleteDirectory(getChunkDirectoryKey(id));
    });
  } finally {
    clearInterval(renewalTimer);
  }

  const wasDeletedMeanwhile = !(await mediaModel.findMedia(database, id));
  if (wasDeletedMeanwhile) await adapters.fileStorage.deleteDirectory(getMediaDirectoryKey(id));
}

export function resumeProcessing(context) {
  return context.database.transaction(async (transaction) => {
    for (const media of await mediaModel.releaseExpiredLeases(transaction, context.clock.now())) {
      await enqueueProcessing(transaction, context, media);
    }
  });
}
