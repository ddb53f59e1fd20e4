import { randomUUID } from 'node:crypto';

/** Logs each request's route pattern. The URL is omitted, because a query can hold a position. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    request.id = randomUUID();
    response.setHeader('X-Request-Id', request.id);
    response.on('finish', () => {
      const entry = {
        requestId: request.id,
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(entry, 'Request finished');
    });
    next();
  };
}
