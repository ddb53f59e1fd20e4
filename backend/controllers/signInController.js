import { randomInt } from 'node:crypto';
import { ApiError } from '@majung/common/ApiError.js';
import { findAccount, findOrInsertAccount } from '../models/userModel.js';
import { endSessions, renewSession, startSession } from '../services/sessionService.js';
import { consumeSignInCode, sendSignInCode } from '../services/signInCodeService.js';

const DEFAULT_NAME_BY_LANGUAGE = { ko: '여행자', en: 'Traveler' };

export async function requestCode({ body }, context) {
  await sendSignInCode(context, body);
}

export async function verifyCode({ body: { code, ...profile } }, context) {
  await consumeSignInCode(context, { authId: profile.authId, code });
  const user = await findOrInsertAccount(context.database, {
    ...profile,
    displayName: `${DEFAULT_NAME_BY_LANGUAGE[profile.language]} ${randomInt(1000, 10_000)}`,
    createdAt: context.clock.now(),
  });
  if (user.suspendedAt) throw new ApiError('ACCOUNT_SUSPENDED', `User ${user.id} is suspended`);
  return { token: await startSession(context, user), user };
}

export async function renewToken({ viewer }, context) {
  return {
    token: await renewSession(context, viewer),
    user: await findAccount(context.database, viewer.id),
  };
}

export async function signOut({ viewer }, { database }) {
  await endSessions(database, { userId: viewer.id, sessionId: viewer.sessionId });
}
