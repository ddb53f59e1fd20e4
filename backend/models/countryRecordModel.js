import { queryRow, queryRows } from '../database/queries.js';

const RECORD_COLUMNS = `id, version, coalesce(data, bundled_data) AS data,
  CASE
    WHEN NOT is_edited THEN 'bundled'
    WHEN data IS NULL THEN 'deleted'
    WHEN bundled_data IS NULL THEN 'added'
    ELSE 'edited'
  END AS state`;
const DISPLAY_ORDER = 'bundle_index, created_at, id';

/** Serializes admins' writes, which check one row and then change others. */
export async function lockCountryRecords(transaction) {
  await transaction.raw('LOCK TABLE country_records IN SHARE ROW EXCLUSIVE MODE');
}

/** Makes `rows`, each `{ collection, id, bundledData, bundleIndex }`, the bundle. Edits stay. */
export async function replaceBundledRecords(transaction, rows) {
  await transaction('countryRecords')
    .insert(rows)
    .onConflict(['collection', 'id'])
    .merge(['bundledData', 'bundleIndex']);
  const bundledKeys = rows.map(({ collection, id }) => [collection, id]);
  await transaction('countryRecords')
    .whereNotIn(['collection', 'id'], bundledKeys)
    .update({ bundledData: null, bundleIndex: null });
  await deleteEmptyRecords(transaction);
}

function deleteEmptyRecords(transaction) {
  return transaction('countryRecords').where({ bundledData: null, editedData: null }).delete();
}

export function findCountryRecord(database, collection, id) {
  return queryRow(
    database,
    `SELECT ${RECORD_COLUMNS} FROM country_records WHERE collection = :collection AND id = :id`,
    { collection, id },
  );
}

/** Includes deleted records, which an admin can restore. */
export function listCountryRecords(database, collection, countryCode = null) {
  return queryRows(
    database,
    `SELECT ${RECORD_COLUMNS} FROM country_records
     WHERE collection = :collection AND country_code = coalesce(:countryCode, country_code)
     ORDER BY ${DISPLAY_ORDER}`,
    { collection, countryCode },
  );
}

export async function listPublishedData(database, collection, countryCode) {
  const rows = await queryRows(
    database,
    `SELECT data FROM country_records
     WHERE collection = :collection AND country_code = :countryCode AND data IS NOT NULL
     ORDER BY ${DISPLAY_ORDER}`,
    { collection, countryCode },
  );
  return rows.map(({ data }) => data);
}

export function listEdits(database) {
  return queryRows(
    database,
    `SELECT collection, id, data FROM country_records WHERE is_edited ORDER BY ${DISPLAY_ORDER}`,
  );
}

export async function upsertEdit(transaction, { collection, id, data, createdAt }) {
  const edit = { isEdited: true, editedData: data };
  await transaction('countryRecords')
    .insert({ collection, id, createdAt, ...edit })
    .onConflict(['collection', 'id'])
    .merge({ ...edit, version: transaction.raw('country_records.version + 1') });
}

/** A bundled record's row stays, so that the next load of the bundle does not publish it again. */
export async function deleteCountryRecords(transaction, conditions) {
  await transaction('countryRecords')
    .where(conditions)
    .update({ isEdited: true, editedData: null })
    .increment('version');
  await deleteEmptyRecords(transaction);
}

/** Returns false when the bundle has no such record. */
export async function discardEdit(transaction, collection, id) {
  const rowCount = await transaction('countryRecords')
    .where({ collection, id })
    .whereNotNull('bundledData')
    .update({ isEdited: false, editedData: null })
    .increment('version');
  return rowCount > 0;
}
