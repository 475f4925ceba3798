import { once } from 'node:events';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { createCertificate } from '../../support/production/certificate.js';
import { setUpDeployment } from '../../support/production/deployment.js';
import { startSmtpServer } from '../../support/production/gateways.js';

const deployment = setUpDeployment();

describe('a server with its own certificate', () => {
  let certificate;
  let smtpServer;
  let plainUrl;
  let secureUrl;

  beforeAll(async () => {
    certificate = await createCertificate(deployment.directory);
    const { cert, key, certFile, keyFile } = certificate;
    smtpServer = await startSmtpServer({ cert, key, disabledCommands: [] });
    const { url } = await deployment.startProcess({
      TRUSTED_PROXY_COUNT: '0',
      TLS_CERT_FILE: certFile,
      TLS_KEY_FILE: keyFile,
      SMTP_URL: smtpServer.url,
      NODE_EXTRA_CA_CERTS: certFile,
    });
    plainUrl = url;
    secureUrl = url.replace('http:', 'https:');
  });
  afterAll(() => smtpServer.close());

  async function getConnectError(url) {
    const options = { transports: ['websocket'], reconnection: false, ca: certificate.cert };
    const [error] = await once(io(url, options), 'connect_error');
    return error;
  }

  it('serves the API over TLS', async () => {
    const response = await supertest(secureUrl).get('/api/jobs').ca(certificate.cert);
    expect(response).toMatchObject({ status: 200, body: { items: [] } });
  });

  it('takes a socket over TLS as far as its token check', async () => {
    expect((await getConnectError(secureUrl)).data.code).toBe('unauthenticated');
  });

  it('closes a plain HTTP connection, whatever its X-Forwarded-Proto', async () => {
    const request = supertest(plainUrl).get('/api/jobs').set('X-Forwarded-Proto', 'https');
    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('closes a plain WebSocket connection', async () => {
    expect((await getConnectError(plainUrl)).message).toBe('websocket error');
  });

  it('sends mail over STARTTLS', async () => {
    await supertest(secureUrl)
      .post('/api/auth/codes')
      .ca(certificate.cert)
      .send({ email: 'maya@example.com' });
    expect(smtpServer.messages).toMatchObject([{ isEncrypted: true }]);
  });
});
