// Liveness is measured on the database's clock, which all instances share.
import { HEARTBEAT_INTERVAL_MS } from '@majung/common/socketProtocol.js';
import { queryRow, queryRows } from '../database/queries.js';

const CONNECTION_EXPIRY_MS = 3 * HEARTBEAT_INTERVAL_MS;

export async function insertConnection(database, sessionId) {
  const [{ id }] = await database('socketConnections').insert({ sessionId }).returning('id');
  return id;
}

/** Returns those of `ids` whose session has not ended. */
export async function renewConnections(database, ids) {
  const rows = await queryRows(
    database,
    'UPDATE socket_connections SET renewed_at = now() WHERE id = ANY (:ids) RETURNING id',
    { ids },
  );
  return rows.map(({ id }) => id);
}

export async function deleteConnections(database, ids) {
  await queryRows(database, 'DELETE FROM socket_connections WHERE id = ANY (:ids)', { ids });
}

/** Deletes the rows of instances that were killed. */
export async function deleteAbandonedConnections(database) {
  await database('socketConnections').whereRaw(`renewed_at < now() - interval '1 day'`).delete();
}

/** Returns whether `userId` has an open socket on any instance. */
export async function hasLiveSocket(database, userId) {
  const { exists } = await queryRow(
    database,
    `SELECT EXISTS (
       SELECT FROM sessions JOIN socket_connections ON session_id = sessions.id
       WHERE user_id = :userId AND renewed_at > now() - interval '${CONNECTION_EXPIRY_MS} ms'
     )`,
    { userId },
  );
  return exists;
}
