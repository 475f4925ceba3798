import supertest from 'supertest';
import { createClient } from '../../support/actors.js';
import { setPhoto } from '../../support/files.js';
import { setUpServer } from '../../support/serverSuite.js';

const APP_ORIGIN = 'https://app.example';

const getHeaders = async (server, path, origin = APP_ORIGIN) =>
  (await supertest(server.url).get(path).set('Origin', origin)).headers;

describe('with no allowed origins', () => {
  const server = setUpServer();

  it.each(['/api/jobs', '/api/me', '/privacy', '/viewer/', '/missing'])(
    'sends the security headers with %s',
    async (path) => {
      expect(await getHeaders(server, path)).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age=31536000'),
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'cross-origin-resource-policy': 'same-origin',
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
      });
    },
  );

  it.each(['x-powered-by', 'access-control-allow-origin'])('sends no %s', async (name) => {
    expect(await getHeaders(server, '/api/jobs')).not.toHaveProperty(name);
  });

  it('forbids caching an API response', async () => {
    const client = await createClient(server);
    expect((await client.get('/me')).headers['cache-control']).toBe('no-store');
  });
});

describe('with an allowed origin', () => {
  const server = setUpServer({ allowedOrigins: [APP_ORIGIN] });

  it.each(['/api/jobs', '/api/me', '/health/live'])('lets it read %s', async (path) => {
    expect((await getHeaders(server, path))['access-control-allow-origin']).toBe(APP_ORIGIN);
  });

  it('lets no other origin read the API', async () => {
    const headers = await getHeaders(server, '/api/jobs', `${APP_ORIGIN}.other.example`);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('answers its preflight request', async () => {
    const { headers } = await supertest(server.url).options('/api/jobs').set({
      Origin: APP_ORIGIN,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization,idempotency-key',
    });
    expect(headers).toMatchObject({
      'access-control-allow-origin': APP_ORIGIN,
      'access-control-allow-headers': 'authorization,idempotency-key',
    });
  });

  it('lets it frame the viewer', async () => {
    const headers = await getHeaders(server, '/viewer/');
    expect(headers['content-security-policy']).toContain(`frame-ancestors ${APP_ORIGIN};`);
    expect(headers).not.toHaveProperty('x-frame-options');
  });

  it('lets it show a photo', async () => {
    const { photoUrl } = await setPhoto(await createClient(server));
    expect(await getHeaders(server, new URL(photoUrl).pathname)).toMatchObject({
      'content-type': 'image/jpeg',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });
});
