import { requestDeletionAsOperator } from '@embossa/server/services/deletion/requests.js';
import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { suspendAccount } from '@embossa/server/services/operator/moderation.js';
import { listItems } from '../../support/accounts.js';
import { createClient, readBody } from '../../support/actors.js';
import {
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  makeOffer,
  publishJob,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

// Shorter than a card hold's renewal lead, so that no hold lapses between two sweeps.
const SWEEP_INTERVAL = { hours: 12 };

const server = setUpServer();

const requestDeletion = (actor) =>
  readBody(actor.post('/me/deletion-request', { forfeitPayouts: true }));

const isDeleted = async ({ id }) => (await server.models.User.findByPk(id)).deletedAt !== null;

async function sweepAfter(duration) {
  server.clock.advanceBy(duration);
  await server.runSweeps();
}

describe("a client's deletion request", () => {
  let client;
  let deletionRequestedAt;

  beforeEach(async () => {
    client = await createClient(server);
    ({ deletionRequestedAt } = await requestDeletion(client));
  });

  test('keeps its first date when it is repeated', async () => {
    server.clock.advanceBy({ days: 3 });

    expect(deletionRequestedAt).toMatch(/^2027-02-02/);
    expect((await requestDeletion(client)).deletionRequestedAt).toBe(deletionRequestedAt);
  });

  test('stops new jobs', async () => {
    await expect(publishJob(client)).rejects.toThrow('deletion_requested');
  });

  test('can be undone in the last hour of the 7 days', async () => {
    await sweepAfter({ days: 6, hours: 23 });

    await client.delete('/me/deletion-request').expect(200);

    await sweepAfter({ days: 25 });
    expect((await publishJob(client)).status).toBe('open');
  });

  test("can't be undone after 7 days", async () => {
    server.clock.advanceBy({ days: 7 });

    await client.delete('/me/deletion-request').expect(409);
  });

  test('completes by itself after 7 days', async () => {
    await sweepAfter({ days: 7 });

    expect(await isDeleted(client)).toBe(true);
  });
});

describe("a notary's deletion request", () => {
  let client;
  let notary;
  let job;

  beforeEach(async () => {
    ({ client, notary, job } = await createOfferedJob(server));
    await requestDeletion(notary);
  });

  test('withdraws their offers', async () => {
    expect((await readJob(client, job)).offers).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('stops new offers', async () => {
    await expect(makeOffer(notary, job)).rejects.toThrow('deletion_requested');
  });

  test('takes them out of the directory', async () => {
    expect(await listItems(client, '/notaries')).toEqual([]);
  });
});

test("a client's request cancels the Open jobs that they could no longer book", async () => {
  const { client, job } = await createOfferedJob(server);

  await requestDeletion(client);

  expect((await readJob(client, job)).status).toBe('cancelled');
});

test('a notary with unpaid earnings and no payout account must choose first', async () => {
  const { notary } = await createCompletedJob(server);

  const { body } = await notary.post('/me/deletion-request').expect(409);

  expect(body.error.code).toBe('payout_owed');
});

test("the operator's request deletes a suspended account", async () => {
  const client = await createClient(server);
  await suspendAccount(server.context, client.id);

  await requestDeletionAsOperator(server.context, client.id, {});
  await sweepAfter({ days: 7 });

  expect(await isDeleted(client)).toBe(true);
});

describe.each([
  ['client', 'notary'],
  ['notary', 'client'],
])("a %s's request with a job booked 40 days ahead", (role, otherRole) => {
  let account;
  let otherParty;
  let job;

  beforeEach(async () => {
    const scenario = await createScheduledJob(server, { job: { leadHours: 40 * 24 } });
    ({ [role]: account, [otherRole]: otherParty, job } = scenario);
    await requestDeletion(account);
  });

  test('waits for the job until day 29', async () => {
    await sweepAfter({ days: 28, hours: 23 });

    expect((await readJob(account, job)).status).toBe('scheduled');
  });

  test('completes once the job has ended', async () => {
    await sweepAfter({ days: 10 });
    await otherParty.post(`/jobs/${job.id}/cancel`).expect(200);

    await server.runSweeps();

    expect(await isDeleted(account)).toBe(true);
  });

  test('on day 29 cancels the job with a full refund, and completes', async () => {
    for (let hours = 0; hours < 29 * 24; hours += SWEEP_INTERVAL.hours)
      await sweepAfter(SWEEP_INTERVAL);

    expect(await readJob(otherParty, job)).toMatchObject({
      status: 'cancelled',
      payment: { status: 'refunded', refundedCents: 8800 },
      [role]: { isDeleted: true },
    });
    expect(await auditLedger(server.context)).toEqual([]);
  });

  test(`on day 29 texts the cancellation to the ${otherRole}`, async () => {
    await sweepAfter({ days: 29 });

    await server.runTasks();

    expect(server.inbox.listMessages(otherParty.phone)[0].text).toContain(
      'cancelled. An account on this job was closed.',
    );
  });
});
