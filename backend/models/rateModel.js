import { RATE_IMPORT_DAY_COUNT } from '@majung/common/rules/rates.js';
import { queryRow, queryRows } from '../database/queries.js';

/** An observation that is received again with the same rate keeps its `fetched_at`. */
export async function upsertRateObservations(database, observations, fetchedAt) {
  await database('rateObservations')
    .insert(observations.map((observation) => ({ ...observation, fetchedAt })))
    .onConflict(['currency', 'date'])
    .merge(['rate', 'fetchedAt'])
    .whereRaw('rate_observations.rate <> excluded.rate');
}

/** Returns each currency's latest observations, at any age, oldest first. */
export async function findObservationsByCurrency(database, currencies) {
  const rows = await queryRows(
    database,
    `SELECT code, (
       SELECT coalesce(json_agg(latest ORDER BY date), '[]')
       FROM (
         SELECT date, rate, fetched_at AS "fetchedAt" FROM rate_observations
         WHERE currency = code ORDER BY date DESC LIMIT ${RATE_IMPORT_DAY_COUNT}
       ) AS latest
     ) AS observations
     FROM unnest(CAST(:currencies AS text[])) AS code`,
    { currencies },
  );
  return Object.fromEntries(rows.map(({ code, observations }) => [code, observations]));
}

/** Returns a UUID that a trigger replaces whenever the observations change. */
export async function findRateRevision(database) {
  const { revision } = await queryRow(database, 'SELECT revision FROM rate_revision');
  return revision;
}
