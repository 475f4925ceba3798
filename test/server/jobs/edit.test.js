import { addHours, addMinutes } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createNotary, readBody } from '../../support/actors.js';
import {
  buildJobInput,
  createOfferedJob,
  createScheduledJob,
  makeOffer,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { listEventTypes, readError } from '../../support/tracking.js';

const server = setUpServer();

const requestEdit = ({ client, job }, changes) => client.patch(`/jobs/${job.id}`, changes);

test.each([{ notes: 'Two copies.' }, { budgetCents: 12_000 }, { arrivalDetails: 'Gate 4' }])(
  'changing %j keeps the offers',
  async (changes) => {
    const job = await readBody(requestEdit(await createOfferedJob(server), changes));

    expect(job).toMatchObject({ ...changes, offerCount: 1, offers: [{ status: 'pending' }] });
    expect(listEventTypes(job).at(-1)).toBe('edited');
  },
);

test.each([
  { documentType: 'Deed' },
  { mode: 'in_person' },
  { address: '2 Elm St, Austin, TX 78704' },
  { windowStart: '2027-02-04T12:00:00.000Z' },
  { windowEnd: '2027-02-05T12:00:00.000Z' },
  { signerCount: 2 },
  { witnessCount: 1 },
  { language: 'Spanish' },
])('changing %j declines the offers', async (changes) => {
  const job = await readBody(requestEdit(await createOfferedJob(server), changes));

  expect(job).toMatchObject({
    ...changes,
    offerCount: 0,
    offers: [{ status: 'declined', declineReason: 'job_edited' }],
  });
});

test('a notary whose offer an edit declined is invited to offer again, and can', async () => {
  const scenario = await createOfferedJob(server);

  await readBody(requestEdit(scenario, { signerCount: 2 }));

  expect(await listNotifications(scenario.notary, 'offer_declined')).toMatchObject([
    { body: 'The client changed the job. You can offer again.' },
  ]);
  expect(await makeOffer(scenario.notary, scenario.job)).toMatchObject({ status: 'pending' });
});

test('saving the whole form with the address retyped changes nothing', async () => {
  const scenario = await createOfferedJob(server);
  const original = await readJob(scenario.client, scenario.job);
  const input = buildJobInput(server, {
    windowStart: original.windowStart,
    address: '1400 Juniper St\naustin texas 78704',
    notes: '',
    budgetCents: null,
  });

  expect(await readBody(requestEdit(scenario, input))).toEqual(original);
});

test('an omitted field keeps its value, and an emptied one is cleared', async () => {
  const scenario = await createOfferedJob(server, {
    job: { notes: 'Two copies.', budgetCents: 9000, arrivalDetails: 'Gate 4' },
  });

  const job = await readBody(requestEdit(scenario, { notes: '', budgetCents: null }));

  expect(job).toMatchObject({ notes: null, budgetCents: null, arrivalDetails: 'Gate 4' });
});

test('a job moved to another city takes its zone and is announced there', async () => {
  const scenario = await createOfferedJob(server);
  const miamiNotary = await createNotary(server, { baseZip: '33101' });
  await server.runTasks();

  const job = await readBody(requestEdit(scenario, { address: '1611 NW 12th Ave 33136' }));
  await server.runTasks();

  expect(job).toMatchObject({ city: 'Miami', state: 'FL', timeZone: 'America/New_York' });
  expect(await listNotifications(miamiNotary, 'new_job')).toHaveLength(1);
});

test('the end can be extended when the start is under an hour away', async () => {
  const scenario = await createOfferedJob(server);
  server.clock.setTime(addMinutes(scenario.job.windowStart, -30));
  const windowEnd = addHours(scenario.job.windowEnd, 4).toISOString();

  expect(await readBody(requestEdit(scenario, { windowEnd }))).toMatchObject({ windowEnd });
});

test.each([
  ['address', { address: 'zzzz' }],
  ['address', { mode: 'mobile' }],
  ['windowStart', { windowStart: '2027-02-02T16:30:00Z' }],
  ['windowEnd', { windowEnd: '2027-02-03T16:30:00Z' }],
])('an invalid %s from %j is refused and keeps the offers', async (field, changes) => {
  const scenario = await createOfferedJob(server, {
    job: { mode: 'in_person', address: '78704' },
    offer: { officeAddress: '2 Elm St 78701' },
  });

  const error = await readError(requestEdit(scenario, changes));

  expect([error.status, Object.keys(error.fields)]).toEqual([422, [field]]);
  expect((await readJob(scenario.client, scenario.job)).offerCount).toBe(1);
});

test("a Scheduled job can't be edited", async () => {
  const request = requestEdit(await createScheduledJob(server), { notes: 'Two copies.' });

  expect(await readError(request)).toMatchObject({
    status: 409,
    message: 'This job is scheduled.',
  });
});
