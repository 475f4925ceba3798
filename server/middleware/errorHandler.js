import { ConnectionError } from 'sequelize';
import { ZodError } from 'zod';
import { ApiError, NotFoundError, UnavailableError } from '../errors.js';

// SQLSTATE classes 08, 53 and 57, and the socket errors of a lost connection.
const OUTAGE_CODES =
  /^(08|53|57|ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg reports these conditions with no error code.
const OUTAGE_MESSAGES =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

const isDatabaseOutage = (error) =>
  error instanceof ConnectionError ||
  // PostgreSQL refused or ended the session, for example over a changed password.
  error.severity === 'FATAL' ||
  OUTAGE_CODES.test(error.parent?.code ?? error.code) ||
  OUTAGE_MESSAGES.test(error.message);

function convertZodError({ issues }) {
  const fieldIssues = issues.filter(({ path }) => path.length > 0);
  // Reversed so that the first issue of each field is the one that remains.
  const fields = Object.fromEntries(
    fieldIssues.toReversed().map(({ path, message }) => [path[0], message]),
  );
  return new ApiError(422, 'invalid', fieldIssues[0]?.message ?? "That request isn't valid.", {
    fields,
  });
}

/** Maps any thrown value to the ApiError that is sent over HTTP or the socket. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return convertZodError(error);
  if (error.status === 413) return new ApiError(413, 'too_large', 'That request is too large.');
  if (error.status === 404) return new NotFoundError('file');
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status, 'unreadable', "That request couldn't be read.");
  if (isDatabaseOutage(error))
    return new UnavailableError('Embossa is briefly unavailable. Try again in a moment.');
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function handleUnknownRoute() {
  throw new NotFoundError('page');
}

// eslint-disable-next-line no-unused-vars -- Express recognizes an error handler by its arity.
export function handleError(error, request, response, next) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) response.locals.error = error;
  // Express's own handler would print error.message, which the logger deliberately omits.
  if (response.headersSent) return response.destroy();
  if (apiError.status === 429) response.set('Retry-After', apiError.details.retryAfterSeconds);
  response.removeHeader('Content-Disposition');
  response.status(apiError.status).type('json').json({ error: apiError });
}
