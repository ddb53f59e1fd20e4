import { ApiError } from '@majung/common/ApiError.js';
import { toApiError } from '../utils/toApiError.js';

export function rejectUnknownRoute(request) {
  throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
}

export function handleErrors(logger) {
  return (error, request, response, _next) => {
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      const level = apiError.code === 'INTERNAL_ERROR' ? 'error' : 'warn';
      logger[level]({ error, requestId: request.id }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const retryAfterSeconds = apiError.details?.retryAfterSeconds;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(apiError.status).json(apiError);
  };
}
