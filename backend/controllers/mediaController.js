import { requireRecord } from '@majung/common/ApiError.js';
import { chunkSchema } from '@majung/common/schemas/mediaSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import difference from 'lodash-es/difference.js';
import pick from 'lodash-es/pick.js';
import range from 'lodash-es/range.js';
import { parseChunkRequest } from '../middleware/chunkParsing.js';
import { findMedia, markUploadDeleted } from '../models/mediaModel.js';
import { isMediaUnderReview } from '../models/reportSnapshotModel.js';
import { updateAccount } from '../models/userModel.js';
import { storeChunk } from '../services/media/chunkUpload.js';
import { getVariantKey } from '../services/media/mediaFiles.js';
import { attachMedia, purgeMedia } from '../services/media/mediaService.js';

// The admin screens show these owners in any state: paused, awaiting approval or suspended.
const ADMINISTERED_OWNER_TYPES = ['ad', 'business', 'menuItem', 'user'];
const MEDIA_FIELD_NAMES = [
  'id',
  'kind',
  'url',
  'thumbnailUrl',
  'width',
  'height',
  'durationMs',
  'placeholder',
];

function serializeUpload(media) {
  const { status, errorCode, chunkCount, receivedChunkIndexes } = media;
  return {
    ...pick(media, MEDIA_FIELD_NAMES),
    ...(status !== 'ready' && { url: null, thumbnailUrl: null }),
    status,
    errorCode,
    receivedChunkCount: receivedChunkIndexes.length,
    nextChunkIndex: difference(range(chunkCount), receivedChunkIndexes)[0] ?? null,
  };
}

async function isNeededByAdmins(database, { id, ownerType }) {
  return ADMINISTERED_OWNER_TYPES.includes(ownerType) || isMediaUnderReview(database, id);
}

async function isMediaVisible({ contentTypes, database }, media, viewer) {
  if (viewer.role === 'admin' && (await isNeededByAdmins(database, media))) return true;
  if (!media.ownerId) return media.uploaderId === viewer.id;
  const { findVisibleContent } = contentTypes[media.ownerType];
  return Boolean(await findVisibleContent(database, { id: media.ownerId, viewerId: viewer.id }));
}

async function requireVisibleMedia(context, id, viewer) {
  const media = await findMedia(context.database, id);
  requireRecord(media && (await isMediaVisible(context, media, viewer)), `Media ${id}`);
  return media;
}

export function uploadChunk({ request, viewer }, context) {
  return context.adapters.fileStorage.withTemporaryDirectory(async (directory) => {
    const { fields, file } = await parseChunkRequest(request, directory);
    const chunk = { ...parseInput(chunkSchema, fields, 'body'), file, uploaderId: viewer.id };
    return serializeUpload(await storeChunk(context, chunk));
  });
}

export async function getMedia({ viewer, params }, context) {
  return serializeUpload(await requireVisibleMedia(context, params.id, viewer));
}

export async function getMediaFilePath({ viewer, params }, context) {
  const media = await requireVisibleMedia(context, params.id, viewer);
  requireRecord(media.status === 'ready', `The ${params.variant} of media ${media.id}`);
  return context.adapters.fileStorage.getPath(getVariantKey(media, params.variant));
}

export async function cancelUpload({ viewer, params }, context) {
  const media = await markUploadDeleted(context.database, { id: params.id, uploaderId: viewer.id });
  await purgeMedia(context, [requireRecord(media, `Unattached media ${params.id}`)]);
}

export function setAvatar({ viewer, body: { mediaId } }, { database }) {
  return database.transaction(async (transaction) => {
    const account = await updateAccount(transaction, viewer.id, { avatarMediaId: mediaId });
    await attachMedia(transaction, {
      uploaderId: viewer.id,
      ownerType: 'user',
      ownerId: viewer.id,
      mediaIds: mediaId ? [mediaId] : [],
    });
    return account;
  });
}
