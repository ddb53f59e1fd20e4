import { ApiError } from '@majung/common/ApiError.js';
import { isDatabaseUnavailableError, isForeignKeyViolation } from '../database/databaseErrors.js';

/** Converts any thrown error to the ApiError that a client may see. */
export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError('REQUEST_TOO_LARGE', `Request body exceeds ${error.limit} bytes`);
  }
  // Express and its body parser set `status` on errors that the request caused.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('VALIDATION_FAILED', `Malformed request: ${error.message}`);
  }
  if (['ENOSPC', 'EDQUOT'].includes(error.code)) {
    return new ApiError('STORAGE_FULL', 'File storage has no free space');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('NOT_FOUND', 'A record that the request refers to does not exist');
  }
  if (isDatabaseUnavailableError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  return new ApiError('INTERNAL_ERROR', 'Unexpected server error');
}
