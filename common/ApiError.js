import { HTTP_STATUS_BY_ERROR_CODE } from './errorCodes/index.js';

/**
 * A failure with a code that the app translates. `message` is technical English, and `details`
 * fills the translated message. `status` is undefined for a failure without an HTTP response.
 */
export class ApiError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Returns `record`, or throws NOT_FOUND naming `description`, such as `Post ${id}`. */
export function requireRecord(record, description) {
  if (!record) throw new ApiError('NOT_FOUND', `${description} does not exist or is not visible`);
  return record;
}
