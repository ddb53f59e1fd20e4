import { ApiError } from '@majung/common/ApiError.js';
import { resolveViewer } from '../services/sessionService.js';

const GUEST_VIEWER = Object.freeze({ id: null, role: 'guest' });
const ROLES_BY_ACCESS = {
  guest: ['guest', 'user', 'business', 'admin'],
  user: ['user', 'business', 'admin'],
  admin: ['admin'],
};

/** Sets `request.viewer`, whose `id` is null for a guest. An invalid token is refused on any route. */
export function authorizeRequest(access) {
  const allowedRoles = ROLES_BY_ACCESS[access];
  if (!allowedRoles) throw new Error(`Unknown route access "${access}"`);

  return async (request, _response, next) => {
    const { authorization } = request.headers;
    const isGuest = authorization === undefined && access === 'guest';
    request.viewer = isGuest ? GUEST_VIEWER : await resolveViewer(request.context, authorization);
    if (!allowedRoles.includes(request.viewer.role)) {
      throw new ApiError('FORBIDDEN', `Role ${access} is required, not ${request.viewer.role}`);
    }
    next();
  };
}
