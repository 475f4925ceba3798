import { openNewSession } from '../../support/accounts.js';
import { createCaller, createClient } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket } from '../../support/sockets.js';
import { searchStoredData } from '../../support/storedData.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpServer();

let client;

beforeEach(async () => {
  client = await createClient(server);
});

describe('a token', () => {
  test('has 256 bits', () => {
    expect(Buffer.from(client.token, 'base64url')).toHaveLength(32);
  });

  test('is not stored', async () => {
    expect(await searchStoredData(server, [client.token])).toEqual([]);
  });

  test("can't be replaced by its stored hash", async () => {
    const { tokenHash } = await server.models.Session.findOne();

    await createCaller(server, tokenHash).get('/me').expect(401);
  });

  test('ends after 30 idle days', async () => {
    server.clock.advanceBy({ days: 30 });

    await client.get('/me').expect(401);
  });

  test('outlives 30 days while it is used', async () => {
    server.clock.advanceBy({ days: 29 });
    await client.get('/me').expect(200);
    server.clock.advanceBy({ days: 29 });

    await client.get('/me').expect(200);
  });

  test('that has gone idle loses its socket', async () => {
    const { socket } = await connectSocket(client);
    server.clock.advanceBy({ days: 30 });

    await server.runSweeps();

    await expect(waitUntil(() => socket.disconnected)).resolves.toBe(true);
  });
});

describe('sign-out', () => {
  test('ends the token for requests', async () => {
    await client.post('/auth/sign-out').expect(204);

    await client.get('/me').expect(401);
  });

  test('ends the token for new sockets', async () => {
    await client.post('/auth/sign-out');

    await expect(connectSocket(client)).rejects.toMatchObject({ data: { status: 401 } });
  });

  test('closes the sockets of that session only', async () => {
    const { socket } = await connectSocket(client);
    const otherDevice = await connectSocket(await openNewSession(client));

    await client.post('/auth/sign-out');

    await waitUntil(() => socket.disconnected);
    await otherDevice.flushEvents();
    expect(otherDevice.socket.connected).toBe(true);
  });

  test('clears the push token', async () => {
    await client.patch('/me', { pushToken: 'device-token' }).expect(200);

    await client.post('/auth/sign-out');

    expect((await server.models.User.findByPk(client.id)).pushToken).toBeNull();
  });
});
