import { announceJob } from '@embossa/server/services/notifications/announceJob.js';
import { suspendAccount } from '@embossa/server/services/operator/moderation.js';
import { listNotifications, setEmail } from '../../support/accounts.js';
import { createClient, createNotary } from '../../support/actors.js';
import { publishJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket } from '../../support/sockets.js';

// About 27 miles from the test jobs.
const SAN_MARCOS_ZIP = '78666';

const server = setUpServer();

let client;
let notary;

beforeEach(async () => {
  client = await createClient(server);
  notary = await createNotary(server);
});

async function publishAndAnnounce(jobCount = 1) {
  const jobs = await Promise.all(Array.from({ length: jobCount }, () => publishJob(client)));
  await server.runTasks();
  return jobs[0];
}

const listNewJobs = () => listNotifications(notary, 'new_job');

const countTexts = () => server.inbox.listMessages(notary.phone).length;

describe('a new job', () => {
  test('is announced live with its type, area and time', async () => {
    const connection = await connectSocket(notary);

    const job = await publishAndAnnounce();

    expect(await connection.waitForEvent('notification:new')).toMatchObject({
      jobId: job.id,
      title: expect.stringMatching(/^New job \d\.\d mi away$/),
      body: 'Power of Attorney in Austin, TX 78704, from Thu, Feb 4, 10:00 AM CST.',
    });
  });

  test('reaches each notary of one ZIP code under the id of their own notification', async () => {
    const notaries = [notary, await createNotary(server)];
    const connections = await Promise.all(notaries.map((actor) => connectSocket(actor)));

    await publishAndAnnounce();

    const live = await Promise.all(
      connections.map(({ waitForEvent }) => waitForEvent('notification:new')),
    );
    const stored = await Promise.all(notaries.map((actor) => listNotifications(actor, 'new_job')));
    expect(live).toEqual(stored.flat());
  });

  test('is not announced by the request that publishes it', async () => {
    await publishJob(client);

    expect(await listNewJobs()).toEqual([]);
  });

  test('is announced once when its task runs twice', async () => {
    const job = await publishAndAnnounce();

    await announceJob(server.context, { jobId: job.id });

    expect(await listNewJobs()).toHaveLength(1);
  });

  test('reaches a distant notary whose own radius covers it', async () => {
    await notary.patch('/me', { baseZip: SAN_MARCOS_ZIP, serviceRadiusMiles: 35 });

    await publishAndAnnounce();

    expect(await listNewJobs()).toHaveLength(1);
  });

  test.each([
    ['is out of range', () => notary.patch('/me', { baseZip: SAN_MARCOS_ZIP })],
    ['has an expired commission', () => notary.patch('/me', { commissionExpiry: '2027-02-01' })],
    ['is blocked', () => client.post('/me/blocks', { userId: notary.id })],
    ['has requested deletion', () => notary.post('/me/deletion-request')],
    ['is suspended', () => suspendAccount(server.context, notary.id)],
  ])('skips a notary who %s', async (description, excludeNotary) => {
    await excludeNotary();

    await publishAndAnnounce();

    expect(await server.models.Notification.count()).toBe(0);
  });

  test('is not announced if it was cancelled first', async () => {
    const job = await publishJob(client);
    await client.post(`/jobs/${job.id}/cancel`);

    await server.runTasks();

    expect(await listNewJobs()).toEqual([]);
  });

  test('tells its client how many notaries were notified', async () => {
    await createNotary(server);

    const job = await publishAndAnnounce();

    expect((await readJob(client, job)).notifiedNotaryCount).toBe(2);
  });
});

describe('new-work texts', () => {
  test('stop at five a day, while the history keeps filling', async () => {
    await publishAndAnnounce(7);

    expect(countTexts()).toBe(5);
    expect(await listNewJobs()).toHaveLength(7);
  });

  test('stop at five when several workers send at once', async () => {
    await Promise.all(Array.from({ length: 8 }, () => publishJob(client)));

    await Promise.all([server.runTasks(), server.runTasks(), server.runTasks()]);

    expect(countTexts()).toBe(5);
  });

  test('are not sent once the job has been cancelled', async () => {
    const job = await publishJob(client);
    await announceJob(server.context, { jobId: job.id });
    await client.post(`/jobs/${job.id}/cancel`).expect(200);

    await server.runTasks();

    expect(countTexts()).toBe(0);
  });

  test.each([
    ['that evening, on the next UTC day', '2027-02-02T19:00:00-06:00', 5],
    ['the next morning', '2027-02-03T08:00:00-06:00', 6],
  ])("are counted by the notary's day: a sixth job %s", async (description, time, expected) => {
    await publishAndAnnounce(5);
    server.clock.setTime(time);

    await publishAndAnnounce();

    expect(countTexts()).toBe(expected);
  });

  test.each([
    ['07:55', 0],
    ['08:00', 1],
    ['20:55', 1],
    ['21:00', 0],
  ])("at %s in the notary's time zone number %i", async (localTime, expected) => {
    server.clock.setTime(`2027-02-03T${localTime}:00-06:00`);

    await publishAndAnnounce();

    expect(countTexts()).toBe(expected);
  });
});

test('new-work mail has no daily limit and no quiet hours', async () => {
  await setEmail(notary, 'dana@example.com');
  await notary.patch('/me', { alertChannel: 'email' });
  server.inbox.clearMessages();
  server.clock.setTime('2027-02-02T23:00:00-06:00');

  await publishAndAnnounce(6);

  expect(server.inbox.listMessages('dana@example.com')).toHaveLength(6);
});
