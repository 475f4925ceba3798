import { buildTermsKey } from '@embossa/domain/jobEdits.js';
import { listNotifications } from '../../support/accounts.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import {
  buildOfferInput,
  makeOffer,
  payForOffer,
  publishJob,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readError, requestAction } from '../../support/tracking.js';

const server = setUpServer();
let client, notary;

beforeEach(async () => {
  client = await createClient(server);
  notary = await createNotary(server);
});

const requestOffer = (job, fields) =>
  requestAction(notary, job, 'offers', buildOfferInput(job, fields));

test('the client is told of an offer and sees its travel part, total and commission state', async () => {
  const job = await publishJob(client);

  await makeOffer(notary, job, { priceCents: 4015, travelCents: 2500 });

  expect((await readJob(client, job)).offers).toMatchObject([
    {
      status: 'pending',
      priceCents: 4015,
      travelCents: 2500,
      totalCents: 4417,
      notary: { commissionState: 'TX' },
    },
  ]);
  expect(await listNotifications(client, 'offer_received')).toHaveLength(1);
});

test.each([100, 500_000])('a price of %i cents is allowed', async (priceCents) => {
  expect(await makeOffer(notary, await publishJob(client), { priceCents })).toMatchObject({
    priceCents,
  });
});

test.each([
  ['a price under $1', { priceCents: 99 }],
  ['a price over $5,000', { priceCents: 500_001 }],
  ['a fraction of a cent', { priceCents: 8000.5 }],
  ['travel above the price', { travelCents: 8001 }],
  ['a start before the window', { proposedStart: '2027-02-04T15:59:00Z' }],
  ['a start after the window', { proposedStart: '2027-02-04T20:01:00Z' }],
  ['a message of 501 characters', { message: 'x'.repeat(501) }],
  ['a phone number', { message: 'Text me at 512-555-0142' }],
  ['the word "notario"', { message: 'Soy NOTARIO público' }],
])('%s is refused at its field', async (_, fields) => {
  const job = await publishJob(client, { windowStart: '2027-02-04T16:00:00Z' });

  const error = await readError(requestOffer(job, fields));

  expect([error.status, Object.keys(error.fields)]).toEqual([422, Object.keys(fields)]);
});

test('a start inside the window but in the past is refused', async () => {
  const job = await publishJob(client);
  server.clock.setTime(job.windowStart);

  expect(await readError(requestOffer(job))).toMatchObject({
    fields: { proposedStart: 'That time has already passed.' },
  });
});

test('concurrent offers by one notary leave one pending', async () => {
  const job = await publishJob(client);

  const responses = await Promise.all([1, 2, 3].map(() => requestOffer(job)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect(await readJob(client, job)).toMatchObject({ offerCount: 1 });
});

describe('the commission', () => {
  test('that ended yesterday blocks an offer', async () => {
    notary = await createNotary(server, { commissionExpiry: '2027-02-01' });

    expect(await readError(requestOffer(await publishJob(client)))).toMatchObject({
      status: 403,
      message: 'Update your commission to make offers.',
    });
  });

  test('in California allows an offer at 6 PM on its last day, and shows that date', async () => {
    server.clock.setTime('2027-06-30T18:00-07:00');
    notary = await createNotary(server, {
      commissionState: 'CA',
      commissionExpiry: '2027-06-30',
      baseZip: '90012',
    });
    const job = await publishJob(await createClient(server), {
      address: '1 Oak St 90012',
      windowStart: '2027-06-30T20:00:00-07:00',
    });

    expect(await makeOffer(notary, job)).toMatchObject({ status: 'pending' });
    expect((await readBody(notary.get('/me'))).commissionExpiry).toBe('2027-06-30');
  });

  test('of another state needs a confirmation of authority', async () => {
    const job = await publishJob(client, { address: '1 Oak St, Texarkana, AR 71854' });

    expect(await readError(requestOffer(job))).toMatchObject({
      fields: { confirmsAuthority: 'Confirm that you may notarize in Arkansas.' },
    });
    expect((await requestOffer(job, { confirmsAuthority: true })).status).toBe(201);
  });
});

describe('an offer on an in-person job', () => {
  const OFFICE = { officeAddress: '2 Elm St 78701' };
  const publishInPersonJob = () => publishJob(client, { mode: 'in_person', address: '78704' });

  test.each([
    [{}, 'officeAddress'],
    [{ officeAddress: '78701' }, 'officeAddress'],
    [{ ...OFFICE, travelCents: 1000 }, 'travelCents'],
  ])('with %j is refused at %s', async (fields, field) => {
    const error = await readError(requestOffer(await publishInPersonJob(), fields));

    expect([error.status, Object.keys(error.fields)]).toEqual([422, [field]]);
  });

  test('needs the office address only the first time', async () => {
    await makeOffer(notary, await publishInPersonJob(), OFFICE);

    expect(await makeOffer(notary, await publishInPersonJob())).toMatchObject({
      office: { zip: '78701' },
    });
  });

  test('keeps the office that the client agreed to after the notary moves', async () => {
    const job = await publishInPersonJob();
    await payForOffer(client, await makeOffer(notary, job, OFFICE));

    const laterJob = await publishInPersonJob();
    await makeOffer(notary, laterJob, {
      officeAddress: '9 Ash St 78758',
      proposedStart: laterJob.windowEnd,
    });

    expect((await readJob(client, job)).office.address).toBe('2 Elm St, Austin, TX 78701');
  });
});

test('an offer made on terms that were edited meanwhile is refused', async () => {
  const job = await publishJob(client);
  await readBody(client.patch(`/jobs/${job.id}`, { signerCount: 6 }));

  const { body } = await requestOffer(job, { termsKey: buildTermsKey(job) });

  expect(body.error.code).toBe('job_changed');
});
