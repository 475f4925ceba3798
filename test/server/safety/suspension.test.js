import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { reinstateAccount, suspendAccount } from '@embossa/server/services/operator/moderation.js';
import { listItems, requestCode } from '../../support/accounts.js';
import { createCaller, createNotary } from '../../support/actors.js';
import {
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const suspendActor = ({ id }) => suspendAccount(server.context, id);

const signIn = async ({ phone }) =>
  createCaller(server).post('/auth/sign-in', { phone, code: await requestCode(server, { phone }) });

describe('a suspended account', () => {
  let notary;

  beforeEach(async () => {
    notary = await createNotary(server);
    await suspendActor(notary);
  });

  test('is signed out', async () => {
    await notary.get('/me').expect(401);
  });

  test('is told at sign-in whom to write to', async () => {
    expect((await signIn(notary)).body.error).toEqual({
      code: 'suspended',
      message: expect.stringContaining(server.config.operator.email),
    });
  });

  test('has no public profile', async () => {
    const guest = createCaller(server);

    expect(await listItems(guest, '/notaries')).toEqual([]);
    await guest.get(`/notaries/${notary.id}`).expect(404);
  });

  test('signs in again once reinstated', async () => {
    await reinstateAccount(server.context, notary.id);

    expect((await signIn(notary)).status).toBe(200);
  });
});

describe('suspension', () => {
  test("withdraws a notary's offers", async () => {
    const { client, notary, job } = await createOfferedJob(server);

    await suspendActor(notary);

    expect((await readJob(client, job)).offers).toMatchObject([{ status: 'withdrawn' }]);
  });

  test("cancels a client's Open job", async () => {
    const { client, notary, job } = await createOfferedJob(server);

    await suspendActor(client);

    expect((await readJob(notary, job)).status).toBe('cancelled');
  });

  test.each([
    ['client', 'Scheduled', 'notary', createScheduledJob],
    ['notary', 'In progress', 'client', createStartedJob],
  ])('of the %s refunds all of a job that is %s', async (role, status, otherRole, createJob) => {
    const scenario = await createJob(server, { job: { leadHours: 2 } });

    await suspendActor(scenario[role]);

    expect(await readJob(scenario[otherRole], scenario.job)).toMatchObject({
      status: 'cancelled',
      payment: { status: 'refunded', refundedCents: 8800 },
    });
    expect(await auditLedger(server.context)).toEqual([]);
  });
});
