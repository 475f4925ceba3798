import { randomUUID } from 'node:crypto';
import { addDays, addHours, addMinutes } from '@embossa/domain/instants.js';
import { LIST_LEDGER_VIOLATIONS } from '@embossa/server/services/operator/auditChecks.js';
import { listCases, settleCase } from '@embossa/server/services/operator/cases.js';
import { jest } from '@jest/globals';
import { createClient, createNotary } from '../../support/actors.js';
import { publishJob } from '../../support/jobs.js';
import {
  expectLedger,
  failProviderMethod,
  readProviderTotals,
  setUpPayouts,
} from '../../support/ledger.js';
import { buildOffer, chooseAction, generateSteps, pickItem } from '../../support/randomActions.js';
import { setUpServer } from '../../support/serverSuite.js';
import { START_TIME } from '../../support/testServer.js';
import { requestAction, sweepAt } from '../../support/tracking.js';

// Between them, these seeds reach a new time, a payment made again and an escalation.
const SEEDS = [4, 5, 10];
const STEP_COUNT = 150;
const ACTIVE_JOB_COUNT = 3;
const SWEEP_TRANSITIONS = ['open → expired', 'open → scheduled', 'scheduled → cancelled'];

const LIST_BOOKING_VIOLATIONS = {
  text: `
    SELECT 'offerCount differs from the pending offers' AS problem FROM jobs j
    WHERE (SELECT count(*) FROM offers WHERE "jobId" = j.id AND status = 'pending')
      <> CASE status WHEN 'open' THEN "offerCount" ELSE 0 END
    UNION ALL SELECT 'appointmentAt is outside the window' FROM jobs
    WHERE "appointmentAt" NOT BETWEEN "windowStart" AND "windowEnd"
    UNION ALL SELECT 'the ending has no single event' FROM jobs j
    WHERE "endedAt" IS NOT NULL AND (SELECT count(*) FROM job_events WHERE "jobId" = j.id AND type = j.status) <> 1
    UNION ALL SELECT 'a notary is double-booked' FROM jobs a JOIN jobs b USING ("notaryId")
    WHERE a.id < b.id AND a."endedAt" IS NULL AND b."endedAt" IS NULL
      AND abs(extract(epoch FROM a."appointmentAt" - b."appointmentAt")) < 30 * 60`,
};

// Injected provider failures are logged as errors.
const server = setUpServer({ logLevel: 'silent' });
let clients, notaries;

beforeEach(async () => {
  clients = [await createClient(server), await createClient(server)];
  notaries = [await createNotary(server), await createNotary(server)];
  await Promise.all(notaries.map(setUpPayouts));
  // A run spans months, in which an idle session would end.
  await server.models.Session.update({ lastUsedAt: addDays(START_TIME, 1000) }, { where: {} });
});

const listJobs = () => server.models.Job.findAll({ order: ['createdAt'], raw: true });

function getRole(job, actor) {
  if ([job.clientId, job.notaryId].includes(actor.id)) return actor.role;
  return actor.role === 'notary' ? 'bidder' : 'visitor';
}

async function checkSweep(jobs) {
  await server.runSweeps();
  for (const [index, { status }] of (await listJobs()).entries()) {
    if (status !== jobs[index].status)
      expect(SWEEP_TRANSITIONS).toContain(`${jobs[index].status} → ${status}`);
  }
}

async function checkRequest(job, step) {
  const { name, by, from, to, sendRequest } = chooseAction(job, step);
  const actors = [...clients, ...notaries];
  const entitledActors = actors.filter(
    (actor) => !step.isArbitrary && by.includes(getRole(job, actor)),
  );
  const actor = pickItem(entitledActors.length > 0 ? entitledActors : actors, step.actorIndex);
  const offer = await server.models.Offer.findOne({
    where: job.acceptedOfferId ? { id: job.acceptedOfferId } : { jobId: job.id },
    order: [['createdAt', 'DESC']],
  });

  const response = await sendRequest({ actor, job, offer: offer ?? { id: randomUUID() }, step });

  const { status } = await server.models.Job.findByPk(job.id);
  const expectedStatuses = [(response.ok && to) || job.status];
  // Any request can store a due expiry, and paying can discover an earlier approval.
  if (job.status === 'open') expectedStatuses.push(name === 'pay' ? 'scheduled' : 'expired');
  expect(expectedStatuses).toContain(status);
  expect(response.status).not.toBe(500);
  if (!by.includes(getRole(job, actor)) || !from.includes(job.status))
    expect(response.ok).toBe(false);
}

async function runStep(step) {
  const jobs = await listJobs();
  const activeJobs = jobs.filter(({ endedAt }) => !endedAt);
  if (step.fault) failProviderMethod(server, ...step.fault);

  if (step.elapsedHours && !step.isArbitrary) {
    await checkSweep(jobs);
  } else if (activeJobs.length < ACTIVE_JOB_COUNT) {
    const job = await publishJob(pickItem(clients, step.actorIndex), { leadHours: step.leadHours });
    await requestAction(pickItem(notaries, step.jobIndex), job, 'offers', buildOffer(job, step));
  } else {
    const lastEndedJob = jobs.toSorted((a, b) => a.endedAt - b.endedAt).at(-1);
    await checkRequest(pickItem([...activeJobs, lastEndedJob], step.jobIndex), step);
  }

  jest.restoreAllMocks();
  expect(await server.context.runStatement(LIST_BOOKING_VIOLATIONS)).toEqual([]);
  expect(await server.context.runStatement(LIST_LEDGER_VIOLATIONS)).toEqual([]);
}

async function expectNoOrphanHold() {
  await sweepAt(server, server.clock.now(), 20);
  const heldCents = await server.models.Payment.sum('amountCents', { where: { status: 'held' } });
  expect(await readProviderTotals(server)).toMatchObject({ heldCents: heldCents ?? 0 });
}

// Nobody but the operator acts from here on.
async function passAllDeadlines() {
  await sweepAt(server, addDays(server.clock.now(), 30));
  for (const [index, { jobId, case: caseType }] of (await listCases(server.context)).entries()) {
    if (caseType !== 'unpaid')
      await settleCase(server.context, jobId, pickItem(['refund', 'charge'], index));
  }
  await sweepAt(server, addDays(server.clock.now(), 3));
}

test.each(SEEDS)(
  'random actions keep to the lifecycle and leave nothing stuck (seed %i)',
  async (seed) => {
    // Each step sets the clock, so that a run doesn't depend on how fast the machine is.
    let now = START_TIME;
    for (const step of generateSteps(seed, STEP_COUNT)) {
      now = addMinutes(addHours(now, step.elapsedHours ?? 0), 1.37);
      server.clock.setTime(now);
      await runStep(step);
    }
    await expectNoOrphanHold();
    await passAllDeadlines();

    const { Payment, Payout } = server.models;
    const statuses = new Set((await listJobs()).map(({ status }) => status));
    const settled = { where: { status: ['captured', 'refunded'] } };
    expect(statuses).toEqual(new Set(['completed', 'cancelled', 'expired']));
    expect(await Payment.count({ col: 'reconcileAt' })).toBe(0);
    await expectLedger(server, {
      chargedCents:
        (await Payment.sum('amountCents', settled)) - (await Payment.sum('refundedCents', settled)),
      paidOutCents: await Payout.sum('amountCents'),
    });
  },
  180_000,
);
