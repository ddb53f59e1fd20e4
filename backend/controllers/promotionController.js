import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import * as promotionModel from '../models/promotionModel.js';
import * as businessService from '../services/stores/businessService.js';

const MAX_OPEN_PROMOTION_COUNT = 20;

async function lockPromotionBusiness(transaction, id, viewer) {
  const { businessId } = requireRecord(
    await promotionModel.findPromotion(transaction, id),
    `Promotion ${id}`,
  );
  return businessService.lockOwnBusiness(transaction, businessId, viewer);
}

/** Checks a stored promotion, so that a refusal rolls it back, and makes it count in the list. */
async function activatePromotion(transaction, context, business, { text, endDate }) {
  const now = context.clock.now();
  const today = getZonedDate(now, business.timeZone);
  if (endDate < today) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `body.endDate: ${endDate} is before the store's date ${today}`,
      {
        issues: [{ field: 'endDate', reason: 'promotionEndsInPast' }],
      },
    );
  }
  const openCount = await promotionModel.countPromotionsEndingFrom(transaction, business.id, today);
  businessService.checkRecordLimit(
    'running or scheduled promotions',
    openCount,
    MAX_OPEN_PROMOTION_COUNT,
  );
  await promotionModel.refreshPromotionPeriods(transaction, business.id, now);
  await businessService.screenBusinessTexts(transaction, context, business, [text]);
}

export async function listPromotions({ viewer, params: { id }, query }, { database }) {
  await businessService.requireOwnBusiness(database, id, viewer);
  return promotionModel.listPromotions(database, id, query);
}

export function createPromotion({ viewer, params, body }, context) {
  return context.database.transaction(async (transaction) => {
    const business = await businessService.lockOwnBusiness(transaction, params.id, viewer);
    const { id, isNew } = await promotionModel.insertPromotion(transaction, {
      ...body,
      businessId: business.id,
      createdAt: context.clock.now(),
    });
    if (isNew) await activatePromotion(transaction, context, business, body);
    return promotionModel.findPromotion(transaction, id);
  });
}

export function updatePromotion({ viewer, params: { id }, body }, context) {
  return context.database.transaction(async (transaction) => {
    const business = await lockPromotionBusiness(transaction, id, viewer);
    await promotionModel.updatePromotion(transaction, id, body);
    await activatePromotion(transaction, context, business, body);
    return promotionModel.findPromotion(transaction, id);
  });
}

export async function deletePromotion({ viewer, params: { id } }, { database, clock }) {
  await database.transaction(async (transaction) => {
    const business = await lockPromotionBusiness(transaction, id, viewer);
    await promotionModel.deletePromotion(transaction, id);
    await promotionModel.refreshPromotionPeriods(transaction, business.id, clock.now());
  });
}
