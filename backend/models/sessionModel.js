import DataLoader from 'dataloader';
import { queryRows } from '../database/queries.js';

export async function insertSession(database, userId, expiresAt) {
  const [{ id }] = await database('sessions').insert({ userId, expiresAt }).returning('id');
  return id;
}

export async function updateSessionExpiry(database, id, expiresAt) {
  await database('sessions').where({ id }).update({ expiresAt });
}

async function findSessionViewers(database, sessionIds) {
  const viewers = await queryRows(
    database,
    `SELECT users.id, users.role, users.language, users.home_country, users.current_country,
            sessions.id AS session_id
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ANY (:sessionIds) AND users.is_active`,
    { sessionIds },
  );
  const viewerBySessionId = new Map(viewers.map((viewer) => [viewer.sessionId, viewer]));
  return sessionIds.map((sessionId) => viewerBySessionId.get(sessionId));
}

/**
 * Returns a loader whose `load(sessionId)` resolves to the session's viewer, if it has one. Requests
 * of one event loop turn share a query. Nothing is cached, so a change applies to the next request.
 */
export function createViewerLoader(database) {
  return new DataLoader((sessionIds) => findSessionViewers(database, sessionIds), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

export async function deleteSessions(database, { userId, sessionId }) {
  await database('sessions')
    .where(sessionId ? { userId, id: sessionId } : { userId })
    .delete();
}

export async function deleteExpiredSessions(database, now) {
  await database('sessions').where('expiresAt', '<', now).delete();
}
