import { ApiError } from '@majung/common/ApiError.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeKeyedHash } from '../utils/computeKeyedHash.js';

/**
 * Counts one use by `key` against `{ name, maxCount, windowSeconds, errorCode? }`, and throws once
 * the count is exceeded. Keys are stored hashed, because they can be addresses.
 */
export async function consumeRateLimit({ database, config }, rateLimit, key) {
  const { name, maxCount, windowSeconds, errorCode = 'RATE_LIMITED' } = rateLimit;
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  try {
    await limiter.consume(computeKeyedHash(config, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(errorCode, `Limit ${name} allows ${maxCount} per ${windowSeconds} s`, {
      retryAfterSeconds,
      retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
    });
  }
}

/** Counts `request` per account, or per IP address for a guest. */
export function consumeRequestRateLimit(context, rateLimit, request) {
  return consumeRateLimit(context, rateLimit, request.viewer.id ?? request.ip);
}
