// A store request is a row of `orders` or `reservations`: a customer asks, and the owner answers.
import { BUSINESS_PHOTO_SQL } from '../businessModel.js';
import { buildUserSummarySql } from '../userModel.js';

const PARTY_COLUMNS_SQL = `businesses.owner_id,
  CASE WHEN customer.id IS NOT NULL THEN ${buildUserSummarySql('customer')} END AS customer,
  CASE WHEN owner.id IS NOT NULL THEN json_build_object(
    'id', businesses.id, 'name', businesses.name, 'category', businesses.category,
    'address', businesses.address, 'phone', businesses.phone, 'lat', businesses.lat,
    'lng', businesses.lng, 'countryCode', businesses.country_code, 'photo', ${BUSINESS_PHOTO_SQL}
  ) END AS business`;

/** Selects the rows of `table` with `customer` and `business`, each null once its account is deleted. */
export function selectStoreRequests(database, table) {
  return database(table)
    .select(`${table}.*`, database.raw(PARTY_COLUMNS_SQL))
    .joinRaw(
      `LEFT JOIN businesses ON businesses.id = business_id
       LEFT JOIN users AS owner ON owner.id = owner_id AND owner.deletion_requested_at IS NULL
       LEFT JOIN users AS customer ON customer.id = user_id AND customer.deletion_requested_at IS NULL`,
    );
}

/** Selects the rows of `table` in which `userId` is the customer or the store's owner. */
export function selectStoreRequestsOfUser(database, table, userId) {
  return selectStoreRequests(database, table).whereRaw(
    `(user_id = :userId
      OR business_id = ANY (ARRAY(SELECT id FROM businesses WHERE owner_id = :userId)))`,
    { userId },
  );
}
