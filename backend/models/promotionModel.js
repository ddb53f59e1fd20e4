import { insertOnce, queryRows } from '../database/queries.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';

const PROMOTION_COLUMNS = ['id', 'businessId', 'text', 'startDate', 'endDate', 'createdAt'];

export function listPromotions(database, businessId, page) {
  return queryPage(
    database,
    NEWEST_FIRST,
    database('promotions').where({ businessId }).select(PROMOTION_COLUMNS),
    page,
  );
}

export function findPromotion(database, id) {
  return database('promotions').where({ id }).first(PROMOTION_COLUMNS);
}

export async function countPromotionsEndingFrom(database, businessId, date) {
  const { count } = await database('promotions')
    .where({ businessId })
    .where('endDate', '>=', date)
    .count()
    .first();
  return count;
}

export function insertPromotion(database, values) {
  return insertOnce(database, 'promotions', ['businessId', 'clientId'], values);
}

export async function updatePromotion(database, id, changes) {
  await database('promotions').where({ id }).update(changes);
}

export async function deletePromotion(database, id) {
  await database('promotions').where({ id }).delete();
}

/**
 * Recomputes when the store is promoted from `now` on. The past day stays as it was, because the
 * cursors of the nearby list rank stores at an earlier instant.
 */
export async function refreshPromotionPeriods(database, businessId, now) {
  await queryRows(
    database,
    `UPDATE businesses SET promotion_periods =
       promotion_periods * multirange(tstzrange(CAST(:now AS timestamptz) - interval '1 day', :now))
       + multirange(tstzrange(:now, NULL)) * (
         SELECT coalesce(range_agg(tstzrange(
           CAST(start_date AS timestamp) AT TIME ZONE time_zone,
           CAST(end_date + 1 AS timestamp) AT TIME ZONE time_zone
         )), '{}')
         FROM promotions WHERE business_id = businesses.id
       )
     WHERE id = :businessId`,
    { businessId, now },
  );
}
