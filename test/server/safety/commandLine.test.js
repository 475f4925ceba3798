import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { createCompletedJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const server = setUpServer();

// Commands only queue SMS and mail, so nothing connects to those two URLs.
const buildSettings = ({ databaseUrl, filesDirectory, operator, port }) => ({
  DATABASE_URL: databaseUrl,
  FILES_DIRECTORY: filesDirectory,
  PAYMENT_PROVIDER: 'dev/standIns/payments/index.js',
  PUBLIC_URL: `https://127.0.0.1:${port}`,
  SMTP_URL: `smtp://127.0.0.1:${port}`,
  SMS_GATEWAY_URL: `http://127.0.0.1:${port}/?to={to}&text={text}`,
  SECRET_KEY: randomUUID(),
  OPERATOR_NAME: operator.name,
  OPERATOR_EMAIL: operator.email,
  TRUSTED_PROXY_COUNT: '1',
});

const runAdmin = (...commandArguments) =>
  execa(process.execPath, ['server/admin/index.js', ...commandArguments], {
    cwd: REPOSITORY_ROOT,
    env: buildSettings(server.config),
  });

const readAdminOutput = async (...commandArguments) =>
  JSON.parse((await runAdmin(...commandArguments)).stdout);

describe('audit', () => {
  beforeEach(() => createCompletedJob(server));

  test('exits with 0 when the money adds up', async () => {
    expect(await readAdminOutput('audit')).toEqual({ differenceCount: 0, differences: [] });
  });

  test('exits with 1 and names the difference for a broken row', async () => {
    await server.models.Payout.update({ amountCents: 1 }, { where: {} });

    await expect(runAdmin('audit')).rejects.toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('payout differs from the accepted offer'),
    });
  });
});

test('resolve-report removes the content of a report that "reports" lists', async () => {
  const client = await createClient(server);
  const notary = await createNotary(server);
  await notary.patch('/me', { bio: 'Something abusive' });
  await client.post('/reports', { targetType: 'profile', targetId: notary.id, reason: 'abuse' });

  const [report] = await readAdminOutput('reports');
  await runAdmin('resolve-report', report.id, '--remove-content');

  expect((await readBody(notary.get('/me'))).bio).toBeNull();
});

test('suspend closes the socket of an account that find-account names', async () => {
  const { socket } = await connectSocket(await createClient(server, { phone: '+15125550142' }));

  const [account] = await readAdminOutput('find-account', '(512) 555-0142');
  await runAdmin('suspend', account.id);

  await expect(waitUntil(() => socket.disconnected)).resolves.toBe(true);
});

test('request-deletion records the request of a notary who gives up unpaid earnings', async () => {
  const { notary } = await createCompletedJob(server);

  await runAdmin('request-deletion', notary.id, '--forfeit-payouts');

  expect((await readBody(notary.get('/me'))).deletionRequestedAt).not.toBeNull();
});

describe('for a disputed job', () => {
  let client;
  let job;

  beforeEach(async () => {
    ({ client, job } = await createCompletedJob(server));
    await readBody(client.post(`/jobs/${job.id}/dispute`, { reason: 'A page was missed.' }));
  });

  test('"job" shows the reason, the chat and the payment', async () => {
    await sendMessage(await connectSocket(client), job, { body: 'Page 3 has no seal.' });

    expect(await readAdminOutput('job', job.id)).toMatchObject({
      events: expect.arrayContaining([expect.objectContaining({ note: 'A page was missed.' })]),
      messages: [{ body: 'Page 3 has no seal.' }],
      payments: [{ amountCents: 8800 }],
    });
  });

  test('settle refunds the case that "cases" lists, and tells the client live', async () => {
    const connection = await connectSocket(client);

    const [{ jobId }] = await readAdminOutput('cases');
    await runAdmin('settle', jobId, 'refund');

    await connection.waitForEvent('notification:new', ({ type }) => type === 'dispute_resolved');
    expect((await readJob(client, job)).payment.status).toBe('refunded');
  });
});

test.each([
  ['an unknown', randomUUID(), "This account isn't available."],
  ['a malformed', 'dana', 'Expected a UUID.'],
])('%s id exits with 1 and says why', async (description, userId, expected) => {
  await expect(runAdmin('reinstate', userId)).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expected),
  });
});
