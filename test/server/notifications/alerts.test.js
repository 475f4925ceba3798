import { deliverAlerts } from '@embossa/server/services/notifications/alerts.js';
import { announceJob } from '@embossa/server/services/notifications/announceJob.js';
import { jest } from '@jest/globals';
import supertest from 'supertest';
import { setEmail } from '../../support/accounts.js';
import { createClient, createNotary } from '../../support/actors.js';
import { holdLock, IS_BLOCKED, terminateConnections } from '../../support/databaseFaults.js';
import { createOfferedJob, createScheduledJob, publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const EMAIL = 'maya@example.com';
const MAKE_RETRIES_DUE =
  'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at := now())';

const server = setUpServer({ logLevel: 'silent' });

let client;

beforeEach(async () => {
  client = await createClient(server);
});

/** Makes a first offer to the client, and returns the SMS and mail that the client got for it. */
async function listOfferAlerts(jobFields) {
  server.inbox.clearMessages();
  await createOfferedJob(server, { client, job: jobFields });
  await server.runTasks();
  return [client.phone, EMAIL].flatMap((recipient) => server.inbox.listMessages(recipient));
}

async function chooseEmailAlerts() {
  await setEmail(client, EMAIL);
  await client.patch('/me', { alertChannel: 'email' }).expect(200);
}

describe('urgent news', () => {
  test('goes by SMS to someone with no socket', async () => {
    expect(await listOfferAlerts()).toMatchObject([
      {
        channel: 'sms',
        text: 'Embossa: New offer: $80. Dana made an offer on your Power of Attorney.',
      },
    ]);
  });

  test('stays in the app for someone with a live socket', async () => {
    await connectSocket(client);

    expect(await listOfferAlerts()).toEqual([]);
  });

  test('goes by SMS when the app is connected but in the background', async () => {
    const connection = await connectSocket(client);
    await connection.emit('presence:update', { isForeground: false });

    expect(await listOfferAlerts()).toHaveLength(1);
  });

  test('goes by mail alone to someone who chose mail', async () => {
    await chooseEmailAlerts();

    expect(await listOfferAlerts()).toMatchObject([
      { channel: 'email', subject: 'New offer: $80' },
    ]);
  });

  test('stays in the app for someone who chose neither', async () => {
    await client.patch('/me', { alertChannel: 'none' });

    expect(await listOfferAlerts()).toEqual([]);
  });

  test("about one's own job goes out in quiet hours too", async () => {
    server.clock.setTime('2027-02-02T23:00:00-06:00');

    expect(await listOfferAlerts()).toHaveLength(1);
  });

  test('is not sent once it has been read in the app', async () => {
    await createOfferedJob(server, { client });
    await client.post('/me/notifications/read');

    await server.runTasks();

    expect(server.inbox.listMessages(client.phone)).toEqual([]);
  });
});

test.each(['=SUM(A1)', '<b>x</b>'])('mail carries %s as plain text', async (documentType) => {
  await chooseEmailAlerts();
  const sendMail = jest.spyOn(server.mail, 'send');

  await listOfferAlerts({ documentType });

  expect(sendMail.mock.calls).toEqual([
    [{ to: EMAIL, subject: 'New offer: $80', text: expect.stringContaining(documentType) }],
  ]);
});

test('a gateway failure is retried without repeating the texts that were sent', async () => {
  const notaries = [await createNotary(server), await createNotary(server)];
  jest.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('gateway unreachable'));
  await publishJob(client);
  await server.runTasks();

  await server.context.sequelize.query(MAKE_RETRIES_DUE);
  await server.runTasks();

  expect(notaries.map(({ phone }) => server.inbox.listMessages(phone).length)).toEqual([1, 1]);
});

test('a text is not repeated after a lost connection delays recording it', async () => {
  const { databaseUrl } = server.config;
  let releaseLock;
  const sendText = jest.spyOn(server.sms, 'send');
  await createOfferedJob(server, { client });
  sendText.mockClear().mockImplementation(async ({ to }) => {
    if (to === client.phone) releaseLock ??= await holdLock(databaseUrl, 'LOCK notifications');
  });

  const firstRun = server.runTasks();
  await waitUntil(() => terminateConnections(databaseUrl, IS_BLOCKED));
  await releaseLock();
  await firstRun;
  await server.context.sequelize.query(MAKE_RETRIES_DUE);
  await server.runTasks();

  expect(sendText.mock.calls.filter(([{ to }]) => to === client.phone)).toHaveLength(1);
});

test('news of a booked job is sent before texts about earlier new work', async () => {
  const { notary, job } = await createScheduledJob(server, { client });
  await server.runTasks();
  await announceJob(server.context, { jobId: (await publishJob(client)).id });
  await notary.post(`/jobs/${job.id}/on-my-way`, { etaMinutes: 10 }).expect(200);
  const sendText = jest.spyOn(server.sms, 'send');

  await server.runTasks();

  expect(sendText.mock.calls.map(([{ to }]) => to)).toEqual([client.phone, notary.phone]);
});

test('a repeated "On my way" is texted five times an hour at most', async () => {
  const { notary, job } = await createScheduledJob(server, { client });
  for (let etaMinutes = 1; etaMinutes <= 7; etaMinutes += 1)
    await notary.post(`/jobs/${job.id}/on-my-way`, { etaMinutes }).expect(200);

  await server.runTasks();

  const texts = server.inbox.listMessages(client.phone);
  expect(texts.filter(({ text }) => text.includes('on the way'))).toHaveLength(5);
});

test.each([
  ['0b1e6c1e-5c0a-4a57-9d0e-3f6a1f2b7c11', 200],
  ['not-an-id', 404],
  ['%00', 404],
])('an SMS receipt for the unknown id %s gets %i', async (id, status) => {
  expect((await supertest(server.url).get(`/sms-receipts/${id}`)).status).toBe(status);
});

test('two overlapping runs of one task send one text', async () => {
  await createOfferedJob(server, { client });
  const { id } = await server.models.Notification.findOne({ where: { userId: client.id } });
  const runTask = () => deliverAlerts(server.context, { notificationIds: [id] });
  const sendText = jest
    .spyOn(server.sms, 'send')
    .mockImplementationOnce(() => Promise.allSettled([runTask()]));

  await runTask();

  expect(sendText).toHaveBeenCalledTimes(1);
});
