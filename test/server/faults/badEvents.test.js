import { once } from 'node:events';
import { SOCKET_EVENTS } from '@embossa/server/sockets/events.js';
import { createClient } from '../../support/actors.js';
import { badValue, ESSENTIAL_VALUES } from '../../support/fuzzing/badValues.js';
import { createSampler, listBadFields } from '../../support/fuzzing/mutations.js';
import { createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { buildMessageInput, connectSocket } from '../../support/sockets.js';

const EVENT_NAMES = Object.keys(SOCKET_EVENTS);

const VALID_PAYLOADS = {
  'message:send': (job) => buildMessageInput(job),
  'chat:read': (job) => ({ jobId: job.id, seq: 1 }),
  'chat:typing': (job) => ({ jobId: job.id }),
  'presence:update': () => ({ isForeground: true }),
};

const server = setUpServer();

describe('generated bad input over a socket', () => {
  it.each(EVENT_NAMES)('gives no server error for %s', async (event) => {
    const { client, job } = await createScheduledJob(server);
    const { emit } = await connectSocket(client);
    const buildPayload = (fields) => ({ ...VALID_PAYLOADS[event](job), ...fields });
    const sample = createSampler(EVENT_NAMES.indexOf(event));
    const payloads = [
      ...listBadFields(SOCKET_EVENTS[event].schema, sample).map(buildPayload),
      ...ESSENTIAL_VALUES,
      ...sample(badValue),
      Buffer.from('binary'),
    ];

    const serverErrors = [];
    for (const payload of payloads) {
      if ((await emit(event, payload)).error?.status >= 500) serverErrors.push(payload);
    }

    expect(serverErrors).toEqual([]);
    expect(await emit(event, buildPayload())).not.toHaveProperty('error');
  });

  it.each(['unknown', 'error', '__proto__', 7])('answers the event %s with 404', async (event) => {
    const { emit } = await connectSocket(await createClient(server));
    expect((await emit(event, {})).error.status).toBe(404);
  });

  it('keeps the token and other handshake input out of what processes exchange', async () => {
    const client = await createClient(server);
    await connectSocket(client, `${server.url}?supplied=${client.token}`);

    const [{ handshake }] = await server.context.realtime.io.fetchSockets();
    expect(JSON.stringify(handshake)).not.toContain(client.token);
  });

  it('survives a bad event that asks for no acknowledgement', async () => {
    const { socket, emit } = await connectSocket(await createClient(server));
    socket.emit('message:send');
    expect(await emit('presence:update', { isForeground: true })).toEqual({});
  });

  it.each([undefined, ...ESSENTIAL_VALUES].map((token) => [token]))(
    'refuses the token %j with 401',
    async (token) => {
      await expect(connectSocket({ server, token })).rejects.toMatchObject({
        data: { status: 401 },
      });
    },
  );

  it.each(['x', '2{', '2[{"toString":1}]', '2["disconnect"]', '599999-["a"]'])(
    'closes only the socket that sends the packet %s',
    async (packet) => {
      const client = await createClient(server);
      const otherConnection = await connectSocket(client);
      const { socket } = await connectSocket(client);
      socket.io.engine.write(packet);
      await once(socket, 'disconnect');

      expect(await otherConnection.emit('presence:update', { isForeground: true })).toEqual({});
    },
  );
});
