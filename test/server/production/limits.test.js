import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { MESSAGE_MAX_LENGTH } from '@embossa/domain/limits.js';
import { PAYLOAD_MAX_BYTES } from '@embossa/server/middleware/jsonBody.js';
import supertest from 'supertest';
import { createCaller, createClient } from '../../support/actors.js';
import { attachFile } from '../../support/files.js';
import { createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';

const TWO_PER_HOUR = { points: 2, duration: 3600 };
const PRESENCE = { isForeground: true };

describe('size and nesting', () => {
  const server = setUpServer();

  const postGeocode = (body, headers) =>
    fetch(`${server.url}/api/geocode`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
    });
  const buildBody = (sizeBytes) => '{"address":"78704"}'.padEnd(sizeBytes);

  it.each([
    [PAYLOAD_MAX_BYTES, 200],
    [PAYLOAD_MAX_BYTES + 1, 413],
  ])('answers a body of %i bytes with %i', async (sizeBytes, status) => {
    expect((await postGeocode(buildBody(sizeBytes))).status).toBe(status);
  });

  it('measures a compressed body after inflating it', async () => {
    const body = gzipSync(buildBody(PAYLOAD_MAX_BYTES + 1));
    expect((await postGeocode(body, { 'Content-Encoding': 'gzip' })).status).toBe(413);
  });

  it.each([
    ['[[[]]]', 200],
    ['[[[[]]]]', 400],
  ])('answers a field nested as %s with %i', async (nested, status) => {
    expect((await postGeocode(`{"address":"78704","extra":${nested}}`)).status).toBe(status);
  });

  it('refuses a body that is not JSON instead of ignoring it', async () => {
    const client = await createClient(server);
    const response = await client.patch('/me').type('form').send({ displayName: 'Maya Lee' });
    expect(response.status).toBe(400);
  });

  it('refuses a nested multipart field', async () => {
    const client = await createClient(server);
    expect((await attachFile(client.put('/me/photo'), { 'name[99999999]': 'a' })).status).toBe(400);
  });

  it('closes a socket that sends an oversized event', async () => {
    const { socket } = await connectSocket(await createClient(server));
    socket.emit('presence:update', { ...PRESENCE, padding: 'x'.repeat(PAYLOAD_MAX_BYTES) });
    const [reason] = await once(socket, 'disconnect');
    expect(reason).toBe('transport close');
  });

  it('fits the longest message in one socket event', async () => {
    const { client, job } = await createScheduledJob(server);
    const body = '委'.repeat(MESSAGE_MAX_LENGTH);
    expect(await sendMessage(await connectSocket(client), job, { body })).toMatchObject({ body });
  });

  it('refuses a deeply nested socket event', async () => {
    const { emit } = await connectSocket(await createClient(server));
    const { error } = await emit('presence:update', { ...PRESENCE, extra: [[[[]]]] });
    expect(error).toMatchObject({ status: 400, code: 'unreadable' });
  });
});

describe('past the request rate of an address', () => {
  const server = setUpServer({ rateLimits: { requestsPerAddress: TWO_PER_HOUR } });

  beforeAll(async () => {
    await createCaller(server).get('/jobs').expect(200);
    await createCaller(server).get('/jobs').expect(200);
  });

  it('answers 429 and says when to retry', async () => {
    const { status, headers, body } = await createCaller(server).get('/jobs');
    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBe(body.error.retryAfterSeconds);
  });

  it('refuses a WebSocket upgrade', async () => {
    await expect(connectSocket(await createClient(server))).rejects.toThrow('websocket error');
  });

  it('still answers health checks', async () => {
    expect((await supertest(server.url).get('/health/ready')).status).toBe(200);
  });
});

describe('the socket connection rate', () => {
  const server = setUpServer({ rateLimits: { socketConnectionsPerAddress: TWO_PER_HOUR } });

  it('refuses a handshake past the limit', async () => {
    const client = await createClient(server);
    await connectSocket(client);
    await connectSocket(client);
    await expect(connectSocket(client)).rejects.toMatchObject({ data: { status: 429 } });
  });
});

describe('the socket event rate', () => {
  const server = setUpServer({ rateLimits: { socketEventsPerUser: TWO_PER_HOUR } });

  async function emitOnNewSocket(actor, event) {
    return (await connectSocket(actor)).emit(event, PRESENCE);
  }

  it.each(['presence:update', 'unknown'])('counts "%s" across sockets', async (event) => {
    const client = await createClient(server);
    await emitOnNewSocket(client, event);
    await emitOnNewSocket(client, event);
    expect((await emitOnNewSocket(client, 'presence:update')).error.status).toBe(429);
  });

  it('leaves other users unaffected', async () => {
    const client = await createClient(server);
    await emitOnNewSocket(client, 'presence:update');
    await emitOnNewSocket(client, 'presence:update');
    expect(await emitOnNewSocket(await createClient(server), 'presence:update')).toEqual({});
  });
});
