import pino from 'pino';

// Messages of database and provider errors can quote phones, streets and codes. Only these, which
// V8 and pg build from source text or constants, are logged.
const SAFE_MESSAGES = [
  /^Cannot (read|set) properties of (undefined|null) \(\w+ '[a-z]+'\)$/i,
  /^[a-z.]+ is not (a function|defined|iterable)$/i,
  /^Connection terminated[a-z ]*$/,
  /^timeout exceeded when trying to connect$/,
];

// The stack starts with the message, and a line of the message can look like a frame.
const listFrames = ({ stack, message }) =>
  stack
    ?.replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());

function serializeError(error) {
  if (!error) return undefined;
  // Sequelize keeps the driver's error in `parent`.
  const { code, syscall, responseCode, table, column, constraint } = error.parent ?? error;
  return {
    type: error.constructor?.name,
    message: SAFE_MESSAGES.some((pattern) => pattern.test(error.message))
      ? error.message
      : undefined,
    code,
    syscall,
    responseCode,
    table,
    column,
    constraint,
    frames: listFrames(error),
    cause: serializeError(error.cause),
  };
}

// Given an error and no message, pino copies error.message into `msg`, past the serializer.
function logWithMessage([first, ...rest], method) {
  const lacksMessage = typeof first === 'object' && rest.length === 0;
  method.call(this, first, ...(lacksMessage ? ['unexpected error'] : rest));
}

export const createLogger = (level, destination) =>
  pino(
    { level, serializers: { err: serializeError }, hooks: { logMethod: logWithMessage } },
    destination,
  );
