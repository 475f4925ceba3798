import { randomUUID } from 'node:crypto';

/** Logs the route pattern instead of the URL, whose path and query can hold personal data. */
export const createRequestLogger = (logger) => (request, response, next) => {
  const requestId = randomUUID();
  const startTime = performance.now();
  response.setHeader('X-Request-Id', requestId);
  response.on('close', () => {
    const { error, routePath } = response.locals;
    logger[error ? 'error' : 'info'](
      {
        requestId,
        method: request.method,
        route: routePath,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        err: error,
      },
      'request',
    );
  });
  next();
};
