import { once } from 'node:events';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer({
  publicUrl: 'https://embossa.example',
  trustedProxyCount: 2,
  rateLimits: { codeSendsPerAddress: { points: 1, duration: 3600 } },
});

const buildHeaders = (protocol) => (protocol ? { 'X-Forwarded-Proto': protocol } : {});

async function getConnectError(protocol) {
  const extraHeaders = buildHeaders(protocol);
  const options = { transports: ['websocket'], reconnection: false, forceNew: true, extraHeaders };
  const [error] = await once(io(server.url, options), 'connect_error');
  return error;
}

describe('transport behind two proxies', () => {
  const listJobs = (protocol) => supertest(server.url).get('/api/jobs').set(buildHeaders(protocol));

  it.each(['https', 'https, http'])('accepts X-Forwarded-Proto: %s', async (protocol) => {
    expect((await listJobs(protocol)).status).toBe(200);
  });

  it.each([undefined, 'http', 'http, https', 'https, http, http'])(
    'refuses X-Forwarded-Proto: %s',
    async (protocol) => {
      expect(await listJobs(protocol)).toMatchObject({
        status: 403,
        body: { error: { code: 'https_required' } },
      });
    },
  );

  it.each(['/privacy', '/viewer/', '/photos/a'])('refuses plain HTTP for %s', async (path) => {
    expect((await supertest(server.url).get(path)).status).toBe(403);
  });

  it.each(['/health/live', '/health/ready'])('answers plain HTTP for %s', async (path) => {
    expect((await supertest(server.url).get(path)).status).toBe(200);
  });

  it.each([undefined, 'ws'])('refuses a WebSocket with X-Forwarded-Proto: %s', async (protocol) => {
    expect((await getConnectError(protocol)).message).toBe('websocket error');
  });

  it.each(['https', 'wss'])('checks the token of a WebSocket forwarded as %s', async (protocol) => {
    expect((await getConnectError(protocol)).data.code).toBe('unauthenticated');
  });
});

describe('the client address behind two proxies', () => {
  let recipientCount = 0;

  function requestCode(forwardedFor) {
    recipientCount += 1;
    return supertest(server.url)
      .post('/api/auth/codes')
      .set({ 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': `${forwardedFor}, 10.0.0.1` })
      .send({ email: `person${recipientCount}@example.com` });
  }

  it.each([
    ['two IPv4 clients', '192.0.2.1', '192.0.2.2'],
    ['two IPv6 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['two clients whose proxy adds their ports', '192.0.2.3:5000', '192.0.2.4:5000'],
  ])('limits %s separately', async (_, firstAddress, secondAddress) => {
    await requestCode(firstAddress).expect(202);
    expect((await requestCode(secondAddress)).status).toBe(202);
  });

  it.each([
    ['a forged X-Forwarded-For', '198.51.100.1, 192.0.2.10', '198.51.100.2, 192.0.2.10'],
    ['another address in the same /64', '2001:db8:0:3::1', '2001:db8:0:3:ffff::2'],
    ['an IPv4-mapped address', '192.0.2.11', '::ffff:192.0.2.11'],
    ['another IPv4 source port', '192.0.2.12:5000', '192.0.2.12:5001'],
    ['another IPv6 source port', '2001:db8:0:4::1', '[2001:db8:0:4::1]:5001'],
    ['text that is no address', 'a'.repeat(300), 'b'.repeat(300)],
  ])('keeps counting despite %s', async (_, firstAddress, secondAddress) => {
    await requestCode(firstAddress).expect(202);
    expect((await requestCode(secondAddress)).status).toBe(429);
  });
});
