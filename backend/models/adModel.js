import { insertOnce } from '../database/queries.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildFirstMediaSql } from './mediaModel.js';

const AD_COLUMNS_SQL = `id, placement, country_code, title, subtitle, illustration, background,
  target_url, active, created_at, ${buildFirstMediaSql('ad', 'ads.id')} AS image`;

const queryAds = (database) => database('ads').where({ moderationState: 'visible' });
const selectAds = (database) => queryAds(database).select(database.raw(AD_COLUMNS_SQL));

export function listActiveAds(database, { placement = null, countryCode = null, ...page }) {
  return queryPage(
    database,
    NEWEST_FIRST,
    `SELECT ${AD_COLUMNS_SQL} FROM ads
     WHERE active AND moderation_state = 'visible'
       AND (placement = :placement) IS NOT FALSE
       AND (country_code = :countryCode) IS NOT FALSE`,
    { ...page, placement, countryCode },
  );
}

export function listAllAds(database, page) {
  return queryPage(database, NEWEST_FIRST, selectAds(database), page);
}

export function findAd(database, id) {
  return selectAds(database).where({ id }).first();
}

export function insertAd(database, ad) {
  return insertOnce(database, 'ads', ['clientId'], ad);
}

/** Returns the number of updated rows. */
export function updateAd(database, id, changes) {
  return queryAds(database).where({ id }).update(changes);
}

/** Returns the number of deleted rows. */
export function deleteAd(database, id) {
  return queryAds(database).where({ id }).delete();
}
