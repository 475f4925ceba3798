import { addHours } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { readBody } from '../../support/actors.js';
import { createCompletedJob, submitProviderPage } from '../../support/jobs.js';
import { expectLedger, failProviderMethod, setUpPayouts } from '../../support/ledger.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readAllPages, sweepAt } from '../../support/tracking.js';

// A failed transfer is logged as an error.
const server = setUpServer({ logLevel: 'silent' });
let notary, payableAt;

beforeEach(async () => {
  const scenario = await createCompletedJob(server);
  notary = scenario.notary;
  payableAt = addHours(scenario.job.appointmentAt, 48);
});

const listPayouts = () => readAllPages(notary, '/me/payouts');

async function expectPaidOnce() {
  expect(await listPayouts()).toMatchObject([
    { status: 'paid', amountCents: 8000, paidAt: expect.any(String) },
  ]);
  expect(await listNotifications(notary, 'payout_paid')).toHaveLength(1);
  await expectLedger(server, { chargedCents: 8800, paidOutCents: 8000 });
}

test("a payout account is ready only once the provider's page is finished", async () => {
  const { setupUrl } = await readBody(notary.post('/me/payout-account'));
  expect(await readBody(notary.get('/me/payout-account'))).toEqual({ isReady: false });

  await submitProviderPage(setupUrl);

  expect(await readBody(notary.get('/me/payout-account'))).toEqual({ isReady: true });
});

test('opening the set-up page again keeps the account ready', async () => {
  await setUpPayouts(notary);

  await readBody(notary.post('/me/payout-account'));

  expect(await readBody(notary.get('/me/payout-account'))).toEqual({ isReady: true });
});

test('a payout is pending during the dispute period, and is then paid', async () => {
  await setUpPayouts(notary);
  await sweepAt(server, payableAt, -5);
  expect(await listPayouts()).toMatchObject([{ status: 'pending', paidAt: null }]);

  await sweepAt(server, payableAt);

  await expectPaidOnce();
});

test('a payout waits for an unfinished set-up', async () => {
  await readBody(notary.post('/me/payout-account'));
  await sweepAt(server, payableAt);
  expect(await listPayouts()).toMatchObject([{ status: 'pending' }]);

  await setUpPayouts(notary);
  await server.runSweeps();

  await expectPaidOnce();
});

test('concurrent sweeps pay once', async () => {
  await setUpPayouts(notary);
  server.clock.setTime(payableAt);

  await Promise.all([server.runSweeps(), server.runSweeps()]);

  await expectPaidOnce();
});

test.each(['before', 'after'])(
  'a transfer that fails %s taking effect is paid once',
  async (phase) => {
    await setUpPayouts(notary);
    const outage = failProviderMethod(server, 'sendPayout', phase);
    await sweepAt(server, payableAt);
    outage.mockRestore();

    await server.runSweeps();

    await expectPaidOnce();
  },
);
