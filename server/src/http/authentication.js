import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { assertActiveUser, authenticateAccessToken } from '../domains/sessions/sessionService.js';
import { ForbiddenError, UnauthenticatedError } from '../errors.js';

export function getBearerToken(request) {
  const match = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) {
    throw new UnauthenticatedError();
  }
  return match[1];
}

/** Sets `request.user` for an active or pending account. */
export function requireSignedInUser(context) {
  return async (request, _response, next) => {
    request.user = await authenticateAccessToken(context, getBearerToken(request));
    next();
  };
}

export function requireActiveUser(request, _response, next) {
  assertActiveUser(request.user);
  next();
}

export function requireStaff(request, _response, next) {
  if (!hasStaffAccess(request.user)) {
    throw new ForbiddenError();
  }
  next();
}

export function requireManager(request, _response, next) {
  if (!isManager(request.user)) {
    throw new ForbiddenError();
  }
  next();
}
