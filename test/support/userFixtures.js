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
