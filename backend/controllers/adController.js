import { requireRecord } from '@majung/common/ApiError.js';
import * as adModel from '../models/adModel.js';
import { mapPage } from '../models/fragments/pagination.js';
import { recordAdminAction } from '../services/auditService.js';
import { attachMedia, serializeMedia } from '../services/media/mediaService.js';

function serializeAd({ media: [photo], ...ad }, config) {
  const image = photo ? serializeMedia(photo, config) : null;
  return { ...ad, image, imageUrl: image?.url ?? null };
}

/** Sets the ad's photo and records `action` in the audit log. */
async function completeAdChange(transaction, context, { adminId, id, mediaIds, action }) {
  await attachMedia(transaction, { uploaderId: adminId, ownerType: 'ad', ownerId: id, mediaIds });
  await recordAdminAction(transaction, context, {
    adminId,
    action,
    targetType: 'ad',
    targetId: id,
  });
}

export async function listActiveAds({ query }, { database, config }) {
  return mapPage(await adModel.listActiveAds(database, query), (ad) => serializeAd(ad, config));
}

export async function listAllAds({ query }, { database, config }) {
  return mapPage(await adModel.listAllAds(database, query), (ad) => serializeAd(ad, config));
}

export async function getAd({ params: { id } }, { database, config }) {
  return serializeAd(requireRecord(await adModel.findAd(database, id), `Ad ${id}`), config);
}

export function createAd({ viewer, body: { mediaIds, ...fields } }, context) {
  return context.database.transaction(async (transaction) => {
    const createdAt = context.clock.now();
    const { id, isNew } = await adModel.insertAd(transaction, { ...fields, createdAt });
    const change = { adminId: viewer.id, id, mediaIds, action: 'adCreated' };
    if (isNew) await completeAdChange(transaction, context, change);
    return serializeAd(
      requireRecord(await adModel.findAd(transaction, id), `Ad ${id}`),
      context.config,
    );
  });
}

export function replaceAd({ viewer, params: { id }, body }, context) {
  const { clientId, mediaIds, ...fields } = body;
  return context.database.transaction(async (transaction) => {
    requireRecord(await adModel.updateAd(transaction, id, fields), `Ad ${id}`);
    const change = { adminId: viewer.id, id, mediaIds, action: 'adUpdated' };
    await completeAdChange(transaction, context, change);
    return serializeAd(await adModel.findAd(transaction, id), context.config);
  });
}

export async function deleteAd({ viewer, params: { id } }, context) {
  await context.database.transaction(async (transaction) => {
    requireRecord(await adModel.deleteAd(transaction, id), `Ad ${id}`);
    const change = { adminId: viewer.id, id, mediaIds: [], action: 'adDeleted' };
    await completeAdChange(transaction, context, change);
  });
}
