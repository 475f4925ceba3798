import { parse } from 'csv-parse/sync';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { createCompletedJob, createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readAllPages } from '../../support/tracking.js';

const server = setUpServer();
let notary;

// The notary is in El Paso, on Mountain Time. The jobs are in Austin, on Central Time.
beforeEach(async () => {
  notary = await createNotary(server, { baseZip: '79901' });
});

function completeJobAt(mountainTime, offer, job) {
  server.clock.setTime(`${mountainTime}-07:00`);
  return createCompletedJob(server, { notary, offer, job });
}

const readEarnings = () => readBody(notary.get('/me/earnings'));

async function readCsvRows(year) {
  const { text } = await notary
    .get(`/me/earnings.csv?year=${year}`)
    .expect('Content-Type', /^text\/csv/);
  return parse(text, { bom: true, columns: true });
}

test('a new notary has earned nothing', async () => {
  await createCompletedJob(server);

  expect(await readEarnings()).toMatchObject({
    weekCents: 0,
    monthCents: 0,
    allTimeCents: 0,
    years: [],
  });
});

test("a week starts on Monday in the notary's zone", async () => {
  await completeJobAt('2027-02-07T23:30', { priceCents: 1000 });
  await completeJobAt('2027-02-08T00:00', { priceCents: 2000 });
  await completeJobAt('2027-02-14T23:30', { priceCents: 4000 });

  const { weekCents, weeks } = await readEarnings();

  expect(weekCents).toBe(6000);
  expect(weeks.slice(-3)).toEqual([
    { startDate: '2027-01-25', amountCents: 0 },
    { startDate: '2027-02-01', amountCents: 1000 },
    { startDate: '2027-02-08', amountCents: 6000 },
  ]);
});

test("a month starts in the notary's zone", async () => {
  await completeJobAt('2027-01-31T23:30', { priceCents: 1000 });
  await completeJobAt('2027-02-01T00:00', { priceCents: 2000 });
  await completeJobAt('2027-02-28T23:30', { priceCents: 4000 });

  expect(await readEarnings()).toMatchObject({ monthCents: 6000, allTimeCents: 7000 });
});

test('money held for a coming job is shown apart from earnings', async () => {
  await createCompletedJob(server, { notary });
  await createScheduledJob(server, { notary, offer: { priceCents: 12_500 } });

  expect(await readEarnings()).toMatchObject({
    allTimeCents: 8000,
    pendingCents: 8000,
    heldCents: 12_500,
    heldJobCount: 1,
  });
});

test('payouts page from newest to oldest', async () => {
  const client = await createClient(server);
  const pricesInCents = Array.from({ length: 21 }, (_, index) => 1000 + index);
  for (const priceCents of pricesInCents)
    await createCompletedJob(server, { client, notary, offer: { priceCents } });

  const payouts = await readAllPages(notary, '/me/payouts');

  expect(payouts.map(({ amountCents }) => amountCents)).toEqual(pricesInCents.toReversed());
});

describe("a year's CSV", () => {
  test('separates the notarial and travel amounts', async () => {
    await completeJobAt('2027-02-07T23:30', { priceCents: 125_050, travelCents: 4000 });

    expect(await readCsvRows(2027)).toEqual([
      {
        Date: '2027-02-07',
        Document: 'Power of Attorney',
        City: 'Austin',
        State: 'TX',
        'Journal entries': '1',
        'Notarial amount': '1210.50',
        'Travel amount': '40.00',
        Total: '1250.50',
        'Payout status': 'pending',
      },
    ]);
  });

  test("ends with the year in the notary's zone", async () => {
    await completeJobAt('2026-12-31T23:30');
    await completeJobAt('2027-01-01T00:00');

    expect(await readCsvRows(2026)).toMatchObject([{ Date: '2026-12-31' }]);
    expect(await readCsvRows(2027)).toMatchObject([{ Date: '2027-01-01' }]);
  });

  test.each([
    ['=SUM(A1)', "'=SUM(A1)"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['<b>x</b>', '<b>x</b>'],
    ['Poder "José", 委任状', 'Poder "José", 委任状'],
  ])('keeps the document type %j as text', async (documentType, expected) => {
    await createCompletedJob(server, { notary, job: { documentType } });

    expect(await readCsvRows(2027)).toMatchObject([{ Document: expected }]);
  });
});
