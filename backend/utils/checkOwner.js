import { ApiError } from '@majung/common/ApiError.js';

/** Throws FORBIDDEN naming `description`, such as `Post ${id}`, unless the two ids are equal. */
export function checkOwner(ownerId, viewerId, description) {
  if (ownerId !== viewerId) throw new ApiError('FORBIDDEN', `${description} has another owner`);
}
