import { NotFoundError, UnauthenticatedError } from '../errors.js';
import { getClientAddress, isTransportAllowed } from '../middleware/connection.js';
import { convertToApiError } from '../middleware/errorHandler.js';
import { assertPayloadDepth, PAYLOAD_MAX_BYTES } from '../middleware/jsonBody.js';
import { createView } from '../presenters/view.js';
import { authenticateToken, listEndedSessionIds } from '../services/accounts/sessions.js';
import { consumeRateLimit } from '../services/rateLimits.js';
import { SOCKET_EVENTS } from './events.js';
import { getSessionRoom, getUserRoom } from './realtime.js';

const SESSION_CHECK_INTERVAL_MS = 30_000;

function reportError({ logger }, error, event) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) logger.error({ err: error, event }, 'socket event failed');
  return { ...apiError.toJSON(), status: apiError.status };
}

// Covers a WebSocket that never sends the Socket.IO handshake.
const createUpgradeGuard =
  ({ config, rateLimiters }) =>
  async (request, respond) => {
    try {
      await consumeRateLimit(rateLimiters.requestsPerAddress, getClientAddress(request, config));
    } catch (error) {
      return respond(error.message, false);
    }
    respond(null, isTransportAllowed(request, config));
  };

const createHandshakeGuard = (context) => async (socket, next) => {
  try {
    await consumeRateLimit(
      context.rateLimiters.socketConnectionsPerAddress,
      getClientAddress(socket.request, context.config),
    );
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') throw new UnauthenticatedError();
    const { id, role, sessionId } = await authenticateToken(context, token);
    socket.data = { user: { id, role, sessionId }, isForeground: true };
    // fetchSockets() sends each handshake through the database. A token must not appear there, and
    // a client's deeply nested value would make the reply fail for every socket in it.
    Object.assign(socket.handshake, { auth: {}, headers: {}, query: {}, url: '' });
    next();
  } catch (error) {
    const data = reportError(context, error, 'connect');
    next(Object.assign(new Error(data.message), { data }));
  }
};

async function handleEvent(context, socket, event, input) {
  if (!Object.hasOwn(SOCKET_EVENTS, event)) throw new NotFoundError('event');
  const { schema, handle } = SOCKET_EVENTS[event];
  const { user } = socket.data;
  assertPayloadDepth(input);
  const payload = schema.parse(input);
  return (await handle(context, { user, socket, payload, view: createView(context, user) })) ?? {};
}

/** Handles a socket's events one at a time, so that its messages are stored in the order sent. */
function createListener(context, socket) {
  let previousEvent = Promise.resolve();
  // Socket.IO doesn't catch errors of async listeners, so every outcome is acknowledged here.
  return async (event, ...eventArguments) => {
    const acknowledge =
      typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : () => {};
    try {
      await consumeRateLimit(context.rateLimiters.socketEventsPerUser, socket.data.user.id);
      const result = previousEvent.then(() =>
        handleEvent(context, socket, event, eventArguments[0]),
      );
      previousEvent = result.catch(() => {});
      acknowledge(await result);
    } catch (error) {
      acknowledge({ error: reportError(context, error, event) });
    }
  };
}

// Covers a disconnect request that this process missed while its database connection was down.
async function disconnectEndedSessions(context) {
  const { io, disconnectSession } = context.realtime;
  const sessionIds = [...io.sockets.sockets.values()].map(({ data }) => data.user.sessionId);
  try {
    (await listEndedSessionIds(context, sessionIds)).forEach(disconnectSession);
  } catch (error) {
    reportError(context, error, 'session check');
  }
}

export function attachSockets(context, httpServer) {
  const { io } = context.realtime;
  io.attach(httpServer, {
    // WebSocket only, so that a load balancer needs no sticky sessions.
    transports: ['websocket'],
    maxHttpBufferSize: PAYLOAD_MAX_BYTES,
    allowRequest: createUpgradeGuard(context),
  });
  io.use(createHandshakeGuard(context));
  io.on('connection', (socket) => {
    socket.join([getUserRoom(socket.data.user.id), getSessionRoom(socket.data.user.sessionId)]);
    socket.onAny(createListener(context, socket));
  });

  const sessionCheck = setInterval(
    () => disconnectEndedSessions(context),
    SESSION_CHECK_INTERVAL_MS,
  );
  httpServer.on('close', () => clearInterval(sessionCheck));
}
