import { consumeRequestRateLimit } from '../services/rateLimitService.js';

export function limitRequestRate(rateLimit) {
  return async (request, _response, next) => {
    await consumeRequestRateLimit(request.context, rateLimit, request);
    next();
  };
}
