import { addHours, addMinutes } from '@embossa/domain/instants.js';
import { listNotifications } from '../../support/accounts.js';
import { createNotary } from '../../support/actors.js';
import { createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readError, requestAction, takeAction } from '../../support/tracking.js';

const OLD_TIME = '2027-02-04T16:00:00.000Z';
const NEW_TIME = '2027-02-06T20:00:00.000Z';
const PROPOSAL = { appointmentAt: NEW_TIME };

const server = setUpServer();
let client, notary, job;

beforeEach(async () => {
  notary = await createNotary(server, { commissionExpiry: '2027-02-28' });
  ({ client, job } = await createScheduledJob(server, {
    notary,
    job: { windowStart: addHours(OLD_TIME, -1).toISOString() },
    offer: { proposedStart: OLD_TIME },
  }));
});

const getParty = (role) => ({ client, notary })[role];

test('a proposal tells the other party and leaves the appointment as it is', async () => {
  expect(await takeAction(client, job, 'new-time', PROPOSAL)).toMatchObject({
    appointmentAt: OLD_TIME,
    proposedAppointmentAt: NEW_TIME,
    proposedBy: 'client',
  });
  expect(await listNotifications(notary, 'time_proposed')).toHaveLength(1);
});

test.each([
  ['client', 'notary'],
  ['notary', 'client'],
])("the %s's proposal moves the appointment and window once the %s agrees", async (from, to) => {
  await takeAction(getParty(from), job, 'new-time', PROPOSAL);

  const moved = await takeAction(getParty(to), job, 'new-time/accept', PROPOSAL);

  expect(moved).toMatchObject({
    appointmentAt: NEW_TIME,
    windowStart: '2027-02-06T19:00:00.000Z',
    windowEnd: '2027-02-06T23:00:00.000Z',
    proposedAppointmentAt: null,
  });
  expect(moved.timeline.at(-1)).toMatchObject({ type: 'rescheduled', actorRole: to });
});

test.each(['client', 'notary'])(
  'a proposal that the %s declines leaves the old time',
  async (role) => {
    await takeAction(client, job, 'new-time', PROPOSAL);

    expect(await takeAction(getParty(role), job, 'new-time/decline')).toMatchObject({
      appointmentAt: OLD_TIME,
      proposedAppointmentAt: null,
    });
  },
);

test("a party can't accept their own proposal", async () => {
  await takeAction(client, job, 'new-time', PROPOSAL);

  expect((await requestAction(client, job, 'new-time/accept', PROPOSAL)).status).toBe(409);
});

test("a proposal that has been replaced can't be accepted", async () => {
  await takeAction(client, job, 'new-time', PROPOSAL);
  await takeAction(client, job, 'new-time', { appointmentAt: addHours(NEW_TIME, 1) });

  const error = await readError(requestAction(notary, job, 'new-time/accept', PROPOSAL));

  expect(error).toMatchObject({ status: 409, code: 'proposal_changed' });
});

test('a new time clears the arrival estimate', async () => {
  await takeAction(notary, job, 'on-my-way', { etaMinutes: 20 });
  await takeAction(client, job, 'new-time', PROPOSAL);

  expect(await takeAction(notary, job, 'new-time/accept', PROPOSAL)).toMatchObject({
    estimatedArrivalAt: null,
  });
});

test.each([
  [OLD_TIME, "That's the current time. Choose a different one."],
  ['2027-02-02T15:00:00Z', 'That time has already passed.'],
  ['2027-03-01T06:00:00Z', 'The notary commission ends before that time.'],
  ['2028-03-01T06:00:00Z', 'Choose a time within the next year.'],
])('proposing %s is refused: %s', async (appointmentAt, message) => {
  const error = await readError(requestAction(client, job, 'new-time', { appointmentAt }));

  expect(error).toMatchObject({ status: 422, fields: { appointmentAt: message } });
});

test('the commission is checked again at agreement', async () => {
  await takeAction(notary, job, 'new-time', PROPOSAL);
  await server.models.NotaryProfile.update(
    { commissionExpiry: '2027-02-05' },
    { where: { userId: notary.id } },
  );

  expect((await requestAction(client, job, 'new-time/accept', PROPOSAL)).status).toBe(422);
});

test('of two jobs moved to clashing times at once, only one moves', async () => {
  const other = await createScheduledJob(server, { notary, job: { leadHours: 30 } });
  const otherProposal = { appointmentAt: addMinutes(NEW_TIME, 29) };
  await takeAction(notary, job, 'new-time', PROPOSAL);
  await takeAction(notary, other.job, 'new-time', otherProposal);

  const results = await Promise.all([
    readError(requestAction(client, job, 'new-time/accept', PROPOSAL)),
    readError(requestAction(other.client, other.job, 'new-time/accept', otherProposal)),
  ]);

  expect(results.filter(({ status }) => status !== 200)).toMatchObject([
    { code: 'booking_conflict' },
  ]);
});
