import { randomUUID } from 'node:crypto';
import { findOrInsertAccount } from '@majung/backend/models/userModel.js';
import { startSession } from '@majung/backend/services/sessionService.js';

export function generateEmail() {
  return `${randomUUID()}@majung.test`;
}

/** Returns `{ user, token }` for a new account, or for the existing one with `columns.authId`. */
export async function createSignedInUser(context, columns) {
  const user = await findOrInsertAccount(context.database, {
    authId: generateEmail(),
    displayName: `User ${randomUUID().slice(0, 8)}`,
    homeCountry: 'KR',
    currentCountry: 'TH',
    termsAcceptedAt: context.clock.now(),
    ...columns,
  });
  return { user, token: await startSession(context, user) };
}

export async function requestFreshCode(server, { authId }) {
  await server.guest.post('/auth/request-code').send({ email: authId });
  return server.findSignInCode(authId);
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export async function listNotificationKinds(user) {
  return (await user.get('/notifications')).body.items.map(({ kind }) => kind);
}

export function requestDeletion(user) {
  return user.post('/me/deletion-request').expect(204);
}

export async function purgeAccount(server, user) {
  await requestDeletion(user);
  await server.runQueuedJobs();
}
