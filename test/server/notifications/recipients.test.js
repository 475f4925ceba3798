import { addHours } from '@embossa/domain/instants.js';
import { listItems } from '../../support/accounts.js';
import { readBody } from '../../support/actors.js';
import { addDocument } from '../../support/files.js';
import { makeOffer, payForOffer } from '../../support/jobs.js';
import { createPrivateOpenJob, listLeaks, NOTES, PRIVATE_TEXT } from '../../support/privateJob.js';
import { setUpServer } from '../../support/serverSuite.js';

const ACCOUNT_NAMES = ['client', 'notary', 'declinedNotary', 'otherClient', 'otherNotary'];
const TYPED_REASON = 'My father is in surgery';
const CLIENT_LAST_NAME = 'Chen';

const server = setUpServer();

const postAction = (role, action, buildBody) => (scenario) =>
  readBody(scenario[role].post(`/jobs/${scenario.job.id}/${action}`, buildBody?.(scenario.job)));

const sweepAt =
  (hoursFromStart) =>
  ({ job }) => {
    server.clock.setTime(addHours(job.windowStart, hoursFromStart));
    return server.runSweeps();
  };

const buildNewTime = (job) => ({ appointmentAt: addHours(job.windowStart, 1) });
const buildReason = () => ({ reason: TYPED_REASON });

const acceptOffer = ({ client, offer }) => payForOffer(client, offer);
const proposeTime = postAction('notary', 'new-time', buildNewTime);
const startJob = postAction('notary', 'start');
const completeJob = postAction('notary', 'complete', () => ({ journalEntries: 1 }));
const COMPLETION_STEPS = [acceptOffer, startJob, completeJob];

// The last step is the event. "+sms" marks a notification that is also texted.
const CASES = {
  'a later offer': {
    steps: [({ otherNotary, job }) => makeOffer(otherNotary, job)],
    expected: { client: 'offer_received' },
  },
  'a withdrawal': {
    steps: [({ notary, offer }) => notary.post(`/offers/${offer.id}/withdraw`)],
    expected: { client: 'offer_withdrawn' },
  },
  'an edit that declines the offers': {
    steps: [({ client, job }) => client.patch(`/jobs/${job.id}`, { signerCount: 2 })],
    expected: { notary: 'offer_declined', declinedNotary: 'offer_declined' },
  },
  expiry: {
    steps: [sweepAt(4)],
    expected: { client: 'expired', notary: 'offer_declined', declinedNotary: 'offer_declined' },
  },
  acceptance: {
    steps: [acceptOffer],
    expected: {
      client: 'scheduled+sms',
      notary: 'scheduled+sms',
      declinedNotary: 'offer_declined',
    },
  },
  'a shared file': {
    steps: [acceptOffer, ({ notary, job }) => addDocument(notary, job, { name: TYPED_REASON })],
    expected: { client: 'document' },
  },
  'a proposed time': {
    steps: [acceptOffer, proposeTime],
    expected: { client: 'time_proposed+sms' },
  },
  'an agreed time': {
    steps: [acceptOffer, proposeTime, postAction('client', 'new-time/accept', buildNewTime)],
    expected: { notary: 'rescheduled+sms' },
  },
  'the 24-hour reminder': {
    steps: [acceptOffer, sweepAt(-24)],
    expected: { client: 'first_reminder', notary: 'first_reminder' },
  },
  'the 1-hour reminder': {
    steps: [acceptOffer, sweepAt(-1)],
    expected: { client: 'final_reminder+sms', notary: 'final_reminder+sms' },
  },
  '"On my way"': {
    steps: [acceptOffer, postAction('notary', 'on-my-way', () => ({ etaMinutes: 20 }))],
    expected: { client: 'en_route+sms' },
  },
  "the client's cancellation": {
    steps: [acceptOffer, postAction('client', 'cancel', buildReason)],
    expected: { notary: 'cancelled+sms' },
  },
  "the notary's cancellation": {
    steps: [acceptOffer, postAction('notary', 'cancel', buildReason)],
    expected: { client: 'cancelled+sms' },
  },
  'the start': { steps: [acceptOffer, startJob], expected: { client: 'started' } },
  completion: { steps: COMPLETION_STEPS, expected: { client: 'completed' } },
  'a review': {
    steps: [...COMPLETION_STEPS, postAction('client', 'review', () => ({ stars: 5 }))],
    expected: { notary: 'reviewed' },
  },
  'a dispute': {
    steps: [...COMPLETION_STEPS, postAction('client', 'dispute', buildReason)],
    expected: { notary: 'disputed' },
  },
};

async function runEvent(steps) {
  const scenario = await createPrivateOpenJob(server);
  for (const runStep of steps.slice(0, -1)) await runStep(scenario);
  await server.runTasks();
  await server.models.Notification.destroy({ where: {} });
  server.inbox.clearMessages();

  await steps.at(-1)(scenario);
  await server.runTasks();
  return scenario;
}

const readDeliveries = (scenario) =>
  Promise.all(
    ACCOUNT_NAMES.map(async (name) => ({
      name,
      notifications: await listItems(scenario[name], '/me/notifications'),
      texts: server.inbox.listMessages(scenario[name].phone).map(({ text }) => text),
    })),
  );

const summarizeDeliveries = (deliveries) =>
  Object.fromEntries(
    deliveries
      .map(({ name, notifications, texts }) => [
        name,
        notifications.map(({ type }) => type).join() + '+sms'.repeat(texts.length),
      ])
      .filter(([, summary]) => summary),
  );

describe.each(Object.entries(CASES))('%s', (description, { steps, expected }) => {
  test(`notifies ${Object.keys(expected).join(' and ')}, with no private data`, async () => {
    const scenario = await runEvent(steps);
    const privateValues = [
      ...Object.values(PRIVATE_TEXT),
      ...[NOTES, TYPED_REASON, CLIENT_LAST_NAME, scenario.client.phone, scenario.notary.phone],
    ];

    const deliveries = await readDeliveries(scenario);

    expect(summarizeDeliveries(deliveries)).toEqual(expected);
    expect(listLeaks(deliveries, privateValues)).toEqual([]);
  });
});
