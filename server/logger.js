import pino from 'pino';

// Messages of database and provider errors can quote phones, streets and codes, so only the
// error's class, code and stack frames are logged.
const serializeError = (error) => ({
  type: error.name,
  code: error.parent?.code ?? error.code,
  constraint: error.parent?.constraint ?? error.constraint,
  frames: error.stack
    ?.split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim()),
  cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError } }, destination);
