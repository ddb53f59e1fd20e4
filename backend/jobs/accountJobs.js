import { deleteExpiredRateLimits } from '../models/rateLimitModel.js';
import { deleteExpiredSessions } from '../models/sessionModel.js';
import { deleteExpiredCodes } from '../models/signInCodeModel.js';

async function deleteExpiredSignInRecords(_data, { database, clock }) {
  await deleteExpiredCodes(database, clock.now());
  await deleteExpiredSessions(database, clock.now());
  await deleteExpiredRateLimits(database, clock.now());
}

export default [
  {
    name: 'delete-expired-sign-in-records',
    cron: '17 * * * *',
    handler: deleteExpiredSignInRecords,
  },
];
