import { ROLES } from '@embossa/domain/catalog.js';
import { ForbiddenError, UnauthenticatedError } from '../errors.js';
import { authenticateToken } from '../services/accounts/sessions.js';

/**
 * Sets `request.user` and enforces `access`: "anonymous" ignores any token, "public" allows
 * guests, "user" needs a session, and "client" or "notary" needs that role.
 */
export const createAuthenticator = (context, access) => async (request, response, next) => {
  const header = access === 'anonymous' ? undefined : request.headers.authorization;
  request.user = header ? await authenticateToken(context, header.replace(/^Bearer /i, '')) : null;
  if (!request.user && access !== 'public' && access !== 'anonymous')
    throw new UnauthenticatedError();
  if (ROLES.includes(access) && request.user.role !== access)
    throw new ForbiddenError(`This needs a ${access} account.`);
  next();
};
