import { requireRecord } from '@majung/common/ApiError.js';
import * as adModel from '../models/adModel.js';
import { mapPage } from '../models/fragments/pagination.js';
import { recordAdminAction } from '../services/auditService.js';
import { attachMedia } from '../services/media/mediaService.js';

const serializeAd = (ad) => ({ ...ad, imageUrl: ad.image?.url ?? null });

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

export async function listActiveAds({ query }, { database }) {
  return mapPage(await adModel.listActiveAds(database, query), serializeAd);
}

export async function listAllAds({ query }, { database }) {
  return mapPage(await adModel.listAllAds(database, query), serializeAd);
}

export async function getAd({ params: { id } }, { database }) {
  return serializeAd(requireRecord(await adModel.findAd(database, id), `Ad ${id}`));
}

export function createAd({ viewer, body: { mediaIds, ...fields } }, context) {
  return context.database.transaction(async (transaction) => {
    const createdAt = context.clock.now();
    const { id, isNew } = await adModel.insertAd(transaction, { ...fields, createdAt });
    const change = { adminId: viewer.id, id, mediaIds, action: 'adCreated' };
    if (isNew) await completeAdChange(transaction, context, change);
    return serializeAd(requireRecord(await adModel.findAd(transaction, id), `Ad ${id}`));
  });
}

export function replaceAd({ viewer, params: { id }, body }, context) {
  const { clientId, mediaIds, ...fields } = body;
  return context.database.transaction(async (transaction) => {
    requireRecord(await adModel.updateAd(transaction, id, fields), `Ad ${id}`);
    const change = { adminId: viewer.id, id, mediaIds, action: 'adUpdated' };
    await completeAdChange(transaction, context, change);
    return serializeAd(await adModel.findAd(transaction, id));
  });
}

export async function deleteAd({ viewer, params: { id } }, context) {
  await context.database.transaction(async (transaction) => {
    requireRecord(await adModel.deleteAd(transaction, id), `Ad ${id}`);
    const change = { adminId: viewer.id, id, mediaIds: [], action: 'adDeleted' };
    await completeAdChange(transaction, context, change);
  });
}
