import { ApiError } from '@majung/common/ApiError.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import jwt from 'jsonwebtoken';
import { publishEvent } from '../database/eventBus.js';
import * as sessionModel from '../models/sessionModel.js';

/** Its data is `{ userId, sessionId? }`. Without `sessionId`, all of the user's sessions ended. */
export const SESSIONS_ENDED_EVENT = 'sessions.ended';
const SESSION_LIFETIME_MS = 60 * DAY_MS;

const toUnixSeconds = (date) => Math.floor(date.getTime() / 1000);
const getExpiryDate = (now) => new Date(now.getTime() + SESSION_LIFETIME_MS);

function signSessionToken(config, { user, sessionId, now }) {
  const claims = {
    sub: user.id,
    sid: sessionId,
    role: user.role,
    iat: toUnixSeconds(now),
    exp: toUnixSeconds(getExpiryDate(now)),
  };
  return jwt.sign(claims, config.secretKey);
}

/** Returns the token of a new session for `user`. */
export async function startSession({ database, config, clock }, user) {
  const now = clock.now();
  const sessionId = await sessionModel.insertSession(database, user.id, getExpiryDate(now));
  return signSessionToken(config, { user, sessionId, now });
}

/** Extends the viewer's session and returns a token that carries the current role. */
export async function renewSession({ database, config, clock }, viewer) {
  const now = clock.now();
  await sessionModel.updateSessionExpiry(database, viewer.sessionId, getExpiryDate(now));
  return signSessionToken(config, { user: viewer, sessionId: viewer.sessionId, now });
}

/** Ends one session, or without `sessionId` all of the user's, and closes their sockets. */
export async function endSessions(database, { userId, sessionId }) {
  await sessionModel.deleteSessions(database, { userId, sessionId });
  await publishEvent(database, SESSIONS_ENDED_EVENT, { userId, sessionId });
}

function readClaims({ config, clock }, authorizationHeader = '') {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  try {
    return jwt.verify(token, config.secretKey, {
      algorithms: ['HS256'],
      clockTimestamp: toUnixSeconds(clock.now()),
    });
  } catch (error) {
    throw new ApiError('UNAUTHENTICATED', `Authorization has no valid token: ${error.message}`);
  }
}

/** Returns `{ id, role, sessionId, language, homeCountry, currentCountry }` from the database. */
export async function resolveViewer(context, authorizationHeader) {
  const { sid: sessionId } = readClaims(context, authorizationHeader);
  const viewer = await context.viewerLoader.load(sessionId);
  if (!viewer) throw new ApiError('UNAUTHENTICATED', `Session ${sessionId} has ended`);
  return viewer;
}
