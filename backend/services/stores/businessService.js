import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { findBusiness, findBusinessSettings, lockBusiness } from '../../models/businessModel.js';
import { checkOwner } from '../../utils/checkOwner.js';
import { attachMedia } from '../media/mediaService.js';
import { screenContent } from '../reportService.js';

export function listPaymentMethods({ adapters }, { bankQr }) {
  return ['cash', bankQr && 'bankQr', adapters.paymentProvider && 'card'].filter(Boolean);
}

function canManageBusiness(viewer, { ownerId }) {
  return viewer.id === ownerId || viewer.role === 'admin';
}

export function serializeBusiness(context, row, viewer) {
  const { owner, statusNote, bankQr, isListed: _isListed, ...publicFields } = row;
  return {
    ...publicFields,
    paymentMethods: listPaymentMethods(context, row),
    ...(canManageBusiness(viewer, row) && { owner, statusNote }),
    ...(viewer.id === row.ownerId && { bankQr }),
  };
}

/** Returns a store that `viewer` finds in Stores, and so may order from. */
export async function requireListedBusiness(database, { id, viewer, now }) {
  const business = await findBusiness(database, { id, viewerId: viewer.id, now });
  return requireRecord(business?.isListed && business, `Business ${id}`);
}

/** Returns a listed store, or one in any state to its owner and to admins. */
export async function requireReadableBusiness({ database, clock }, id, viewer) {
  const business = await findBusiness(database, { id, viewerId: viewer.id, now: clock.now() });
  const isReadable = business && (business.isListed || canManageBusiness(viewer, business));
  return requireRecord(isReadable && business, `Business ${id}`);
}

export async function requireOwnBusiness(database, id, viewer) {
  const business = requireRecord(await findBusinessSettings(database, id), `Business ${id}`);
  checkOwner(business.ownerId, viewer.id, `Business ${id}`);
  return business;
}

export async function lockOwnBusiness(transaction, id, viewer) {
  await lockBusiness(transaction, id);
  return requireOwnBusiness(transaction, id, viewer);
}

/** Sets the photo of a store or a dish. An undefined `photoId` keeps it, and null removes it. */
export async function setPhoto(transaction, { photoId, ...attachment }) {
  if (photoId === undefined) return;
  await attachMedia(transaction, { ...attachment, mediaIds: photoId ? [photoId] : [] });
}

/** Screens `texts` of a store, its menu or a promotion. A match reports the store. */
export function screenBusinessTexts(transaction, context, business, texts) {
  return screenContent(transaction, context, {
    targetType: 'business',
    targetId: business.id,
    authorId: business.ownerId,
    text: texts.filter(Boolean).join('\n'),
  });
}

export function checkRecordLimit(description, count, maximum) {
  if (count <= maximum) return;
  throw new ApiError('STORE_LIMIT_REACHED', `A business has at most ${maximum} ${description}`, {
    maximum,
  });
}
