import { CONTACT_CLOSED_MESSAGE } from '@embossa/domain/chat.js';
import { listItems } from '../../support/accounts.js';
import { createNotary, readBody } from '../../support/actors.js';
import { uploadDocument } from '../../support/files.js';
import {
  buildOfferInput,
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  makeOffer,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';

const server = setUpServer();

const blockUser = (blocker, blocked, fields) =>
  readBody(blocker.post('/me/blocks', { userId: blocked.id, ...fields }));

describe.each([
  ['client', 'notary'],
  ['notary', 'client'],
])('when the %s blocks the %s', (blockerRole, blockedRole) => {
  async function createBlockedPair(createJob) {
    const scenario = await createJob(server);
    const pair = { blocker: scenario[blockerRole], blocked: scenario[blockedRole] };
    await blockUser(pair.blocker, pair.blocked);
    return { ...scenario, ...pair };
  }

  test("the notary no longer sees the client's job", async () => {
    const { notary, job } = await createBlockedPair(createOfferedJob);

    expect(await listItems(notary, '/jobs')).toEqual([]);
    expect(await listItems(notary, '/me/jobs')).toEqual([]);
    await notary.get(`/jobs/${job.id}`).expect(404);
  });

  test("the client no longer sees the notary's profile", async () => {
    const { client, notary } = await createBlockedPair(createOfferedJob);

    expect(await listItems(client, '/notaries')).toEqual([]);
    expect(await listItems(client, '/notaries?zip=78701')).toEqual([]);
    await client.get(`/notaries/${notary.id}`).expect(404);
  });

  test('the pending offer is declined', async () => {
    const { client, job } = await createBlockedPair(createOfferedJob);

    expect(await readJob(client, job)).toMatchObject({
      offerCount: 0,
      offers: [{ status: 'declined' }],
    });
  });

  test("the notary can't offer again", async () => {
    const { notary, job } = await createBlockedPair(createOfferedJob);

    await notary.post(`/jobs/${job.id}/offers`, buildOfferInput(job)).expect(404);
  });

  test("a completed job's chat takes no message or file", async () => {
    const { blocked, job } = await createBlockedPair(createCompletedJob);

    await expect(sendMessage(await connectSocket(blocked), job)).rejects.toThrow(
      CONTACT_CLOSED_MESSAGE,
    );
    await uploadDocument(blocked, job).expect(409);
  });

  test("an active job's chat stays open until the job ends", async () => {
    const { blocked, notary, job } = await createBlockedPair(createStartedJob);
    await sendMessage(await connectSocket(blocked), job);

    await notary.post(`/jobs/${job.id}/complete`, { journalEntries: 1 }).expect(200);

    expect((await readJob(blocked, job)).isContactClosed).toBe(true);
  });
});

describe('a block', () => {
  test("leaves other notaries' offers pending", async () => {
    const { client, notary, job } = await createOfferedJob(server);
    const otherOffer = await makeOffer(await createNotary(server), job);

    await blockUser(client, notary);

    const { offers } = await readJob(client, job);
    expect(offers.find(({ id }) => id === otherOffer.id).status).toBe('pending');
  });

  test('is listed once, for the blocker only', async () => {
    const { client, notary } = await createOfferedJob(server);

    await blockUser(notary, client);
    await blockUser(notary, client);

    expect(await listItems(notary, '/me/blocks')).toMatchObject([{ displayName: 'Maya' }]);
    expect(await listItems(client, '/me/blocks')).toEqual([]);
  });

  test('can be lifted by the blocker', async () => {
    const { client, notary, job } = await createOfferedJob(server);
    await blockUser(client, notary);

    await client.delete(`/me/blocks/${notary.id}`).expect(204);

    expect((await makeOffer(notary, job)).status).toBe('pending');
  });

  test("can't be lifted by the blocked person", async () => {
    const { client, notary, job } = await createOfferedJob(server);
    await blockUser(client, notary);

    await notary.delete(`/me/blocks/${client.id}`);

    await notary.get(`/jobs/${job.id}`).expect(404);
  });
});

describe('a block with cancelBookedJobs', () => {
  test.each([
    ['client', 48, 8800],
    ['client', 12, 8000],
    ['notary', 12, 8800],
  ])('by the %s, %i hours ahead, refunds %i cents', async (role, leadHours, refundedCents) => {
    const { client, notary, job } = await createScheduledJob(server, { job: { leadHours } });
    const [blocker, blocked] = role === 'client' ? [client, notary] : [notary, client];

    await blockUser(blocker, blocked, { cancelBookedJobs: true });

    expect(await readJob(client, job)).toMatchObject({
      status: 'cancelled',
      payment: { refundedCents },
    });
  });

  test('leaves a job with another notary Scheduled', async () => {
    const { client, job } = await createScheduledJob(server);

    await blockUser(client, await createNotary(server), { cancelBookedJobs: true });

    expect((await readJob(client, job)).status).toBe('scheduled');
  });

  test("hands a client's signing in progress to the operator, with its hold intact", async () => {
    const { client, notary, job } = await createStartedJob(server);

    await blockUser(client, notary, { cancelBookedJobs: true });
    await server.runTasks();

    expect((await readJob(client, job)).payment).toMatchObject({
      status: 'held',
      refundedCents: 0,
    });
    expect(server.inbox.listMessages(server.config.operator.email)[0].text).toContain(job.id);
  });

  test('closes the chat of a signing that is handed to the operator', async () => {
    const { client, notary, job } = await createStartedJob(server);

    await blockUser(client, notary, { cancelBookedJobs: true });

    expect((await readJob(notary, job)).isContactClosed).toBe(true);
  });
});
