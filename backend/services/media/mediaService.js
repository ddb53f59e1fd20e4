import { ApiError } from '@majung/common/ApiError.js';
import { DAY_MS, HOUR_MS } from '@majung/common/rules/dates.js';
import { isValidSelection } from '@majung/common/rules/media.js';
import * as mediaModel from '../../models/mediaModel.js';
import { retainReportedMedia } from '../../models/reportSnapshotModel.js';
import { getMediaDirectoryKey } from './mediaFiles.js';

const UNATTACHED_LIFETIME_MS = 2 * DAY_MS;
// Longer than a request or a transcode may take.
const TEMPORARY_FILE_LIFETIME_MS = HOUR_MS;

function checkAttachable(id, media, { uploaderId, ownerType, ownerId }) {
  if (media?.ownerType === ownerType && media.ownerId === ownerId) return;
  if (!media || media.uploaderId !== uploaderId || media.ownerId || media.status === 'deleted') {
    throw new ApiError('MEDIA_UNAVAILABLE', `Media ${id} is not an unused upload of this user`);
  }
  if (media.status !== 'ready') {
    throw new ApiError('MEDIA_NOT_READY', `Media ${id} has status ${media.status}`);
  }
}

/**
 * Makes `mediaIds` the ordered media of an owner, whose content type then decides who sees them.
 * The owner's other media is deleted, unless a report refers to it. Returns the attached rows.
 */
export async function attachMedia(transaction, { mediaIds, allowsVideo = false, ...attachment }) {
  const rows = await mediaModel.lockMediaList(transaction, mediaIds);
  const mediaList = mediaIds.map((id) => rows.find((row) => row.id === id));
  mediaIds.forEach((id, index) => checkAttachable(id, mediaList[index], attachment));

  const hasRefusedVideo = !allowsVideo && rows.some(({ kind }) => kind === 'video');
  if (hasRefusedVideo || rows.length < mediaIds.length || !isValidSelection(rows)) {
    const expected = allowsVideo ? 'distinct photos or one video' : 'distinct photos';
    throw new ApiError('MEDIA_SELECTION_INVALID', `Media ${mediaIds} must be ${expected}`);
  }
  await retainReportedMedia(transaction, { ...attachment, mediaIds });
  await mediaModel.replaceOwnerMedia(transaction, { ...attachment, mediaIds });
  return mediaList;
}

/** Deletes the files before the rows, so that an interrupted run is repeated. */
export async function purgeMedia({ adapters, database }, deletedMediaList) {
  for (const { id } of deletedMediaList) {
    await adapters.fileStorage.deleteDirectory(getMediaDirectoryKey(id));
    await mediaModel.deleteMediaRow(database, id);
  }
}

/** Removes every file that the user uploaded, attached or not. */
export async function deleteUserMedia(context, userId) {
  await purgeMedia(context, await mediaModel.markUserMediaDeleted(context.database, userId));
}

export async function deleteUnusedMedia(context) {
  const { adapters, clock, database } = context;
  const abandonedBefore = new Date(clock.now() - UNATTACHED_LIFETIME_MS);
  await purgeMedia(context, await mediaModel.markUnusedMediaDeleted(database, abandonedBefore));
  await adapters.fileStorage.deleteTemporaryDirectories(
    new Date(clock.now() - TEMPORARY_FILE_LIFETIME_MS),
  );
}
