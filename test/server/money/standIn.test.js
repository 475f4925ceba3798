import createPaymentStandIn from '@embossa/dev/standIns/payments/index.js';
import { submitProviderPage } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();
let intentId, sheetUrl;

beforeEach(async () => {
  ({ intentId, sheetUrl } = await server.payments.openHold({
    idempotencyKey: 'open:1',
    amountCents: 8800,
    returnUrl: `${server.url}/return/`,
  }));
});

const readHold = () => server.payments.readHold({ intentId });

test('the card sheet shows the amount', async () => {
  expect(await (await fetch(sheetUrl)).text()).toContain('$88.00');
});

test('a hold survives a restart', async () => {
  await submitProviderPage(sheetUrl, 'approve');

  const restarted = await createPaymentStandIn({ ...server.config, clock: server.clock });
  const hold = await restarted.readHold({ intentId }).finally(restarted.close);

  expect(hold).toMatchObject({ status: 'held', amountCents: 8800 });
});

test('a hold lapses after 7 days', async () => {
  await submitProviderPage(sheetUrl, 'approve');

  server.clock.advanceBy({ days: 7 });

  expect(await readHold()).toMatchObject({ status: 'lapsed' });
});

test('"timeout" hides an approval for a while', async () => {
  const submittedAt = server.clock.now();
  await submitProviderPage(sheetUrl, 'timeout');

  server.clock.setTime(submittedAt);
  await expect(readHold()).rejects.toThrow('Simulated timeout');
  server.clock.advanceBy({ minutes: 2 });
  expect(await readHold()).toMatchObject({ status: 'held' });
});

test('an unknown outcome is refused and leaves the sheet open', async () => {
  expect((await submitProviderPage(sheetUrl, 'maybe')).status).toBe(422);
  expect(await readHold()).toMatchObject({ status: 'pending' });
});
