import { CONTACT_CLOSED_MESSAGE } from '@embossa/domain/chat.js';
import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { listNotifications, requestCode } from '../../support/accounts.js';
import { createCaller, createClient, readBody } from '../../support/actors.js';
import {
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  publishJob,
  readJob,
  submitProviderPage,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpServer();

describe('deleting an account', () => {
  test.each([
    ['notary', 'scheduled', createScheduledJob],
    ['client', 'scheduled', createScheduledJob],
    ['notary', 'in progress', createStartedJob],
    ['client', 'in progress', createStartedJob],
  ])('is refused to a %s with a job %s, and names it', async (role, status, createJob) => {
    const scenario = await createJob(server);

    const { body } = await scenario[role].delete('/me').expect(409);

    expect(body.error).toEqual({
      code: 'active_job',
      jobId: scenario.job.id,
      message: expect.stringContaining(`Power of Attorney job on Thu, Feb 4 is still ${status}`),
    });
  });

  test('cancels nothing when it is refused', async () => {
    const { client } = await createScheduledJob(server);
    const openJob = await publishJob(client);

    await client.delete('/me').expect(409);

    expect((await readJob(client, openJob)).status).toBe('open');
  });

  test('ends its token and closes its socket', async () => {
    const client = await createClient(server);
    const { socket } = await connectSocket(client);

    await client.delete('/me').expect(204);

    await waitUntil(() => socket.disconnected);
    await client.get('/me').expect(401);
  });

  test('frees its phone number for a new account', async () => {
    const client = await createClient(server);
    await client.delete('/me').expect(204);
    const { phone, role, displayName } = client;
    const code = await requestCode(server, { phone });

    await createCaller(server)
      .post('/auth/sign-up', { phone, code, role, displayName })
      .expect(201);
  });

  test("cancels a client's Open job, and tells the notary who offered", async () => {
    const { client, notary, job } = await createOfferedJob(server);

    await client.delete('/me').expect(204);

    expect((await readJob(notary, job)).status).toBe('cancelled');
    expect(await listNotifications(notary, 'offer_declined')).toHaveLength(1);
  });

  test("withdraws a notary's offer, and tells the client", async () => {
    const { client, notary, job } = await createOfferedJob(server);

    await notary.delete('/me').expect(204);

    expect((await readJob(client, job)).offers).toMatchObject([{ status: 'withdrawn' }]);
    expect(await listNotifications(client, 'offer_withdrawn')).toHaveLength(1);
  });

  test('right after cancelling a job still tells the other party of the cancellation', async () => {
    const { client, notary, job } = await createScheduledJob(server);
    await notary.post(`/jobs/${job.id}/cancel`).expect(200);

    await notary.delete('/me').expect(204);

    expect(await listNotifications(client, 'cancelled')).toMatchObject([{ jobId: job.id }]);
  });

  test('closes the chat for the other party', async () => {
    const { client, notary, job } = await createCompletedJob(server);

    await client.delete('/me').expect(204);

    await expect(sendMessage(await connectSocket(notary), job)).rejects.toThrow(
      CONTACT_CLOSED_MESSAGE,
    );
  });

  test.each(['client', 'notary'])(
    'as the %s releases a hold that was approved but not yet confirmed',
    async (role) => {
      const scenario = await createOfferedJob(server);
      const payment = await readBody(scenario.client.post(`/offers/${scenario.offer.id}/accept`));
      await submitProviderPage(payment.sheetUrl);

      await scenario[role].delete('/me').expect(204);
      await server.runSweeps();

      const { providerIntentId: intentId } = await server.models.Payment.findByPk(payment.id);
      expect((await server.payments.readHold({ intentId })).status).toBe('released');
    },
  );
});

describe('a notary who is still owed a payout', () => {
  let notary;

  beforeEach(async () => {
    ({ notary } = await createCompletedJob(server));
  });

  const startPayoutSetup = () => readBody(notary.post('/me/payout-account'));

  const finishPayoutSetup = async () => submitProviderPage((await startPayoutSetup()).setupUrl);

  const readRetainedAccountId = async () =>
    (await server.models.User.findByPk(notary.id)).retainedPayoutAccountId;

  async function passDisputePeriod() {
    server.clock.advanceBy({ days: 5 });
    await server.runSweeps();
  }

  test('is told the amount when there is no payout account', async () => {
    const { body } = await notary.delete('/me').expect(409);

    expect(body.error).toMatchObject({ code: 'payout_owed', owedCents: 8000 });
  });

  test('is refused while the payout account is unfinished', async () => {
    await startPayoutSetup();

    await notary.delete('/me').expect(409);
  });

  test('can give the money up, which keeps no link to the provider', async () => {
    await startPayoutSetup();

    await notary.delete('/me', { forfeitPayouts: true }).expect(204);

    expect(await readRetainedAccountId()).toBeNull();
  });

  test('is paid after deletion', async () => {
    await finishPayoutSetup();
    await notary.delete('/me').expect(204);

    await passDisputePeriod();

    expect((await server.models.Payout.findOne()).status).toBe('paid');
    expect(await auditLedger(server.context)).toEqual([]);
  });

  test('is unlinked from the payout account once it has been paid', async () => {
    await finishPayoutSetup();
    await notary.delete('/me').expect(204);

    await passDisputePeriod();

    expect(await readRetainedAccountId()).toBeNull();
  });
});
