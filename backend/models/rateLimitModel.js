export async function deleteExpiredRateLimits(database, now) {
  await database('rateLimits').where('expire', '<', now.getTime()).delete();
}
