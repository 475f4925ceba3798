import { addHours } from '@embossa/domain/instants.js';
import { createClient, createNotary, readBody } from './actors.js';

/** A valid POST /jobs body whose 4-hour window starts `leadHours` from now. */
export function buildJobInput({ clock }, { leadHours = 48, ...fields } = {}) {
  const windowStart = fields.windowStart ?? addHours(clock.now(), leadHours).toISOString();
  return {
    documentType: 'Power of Attorney',
    mode: 'mobile',
    address: '1400 Juniper St, Austin, TX 78704',
    signerCount: 1,
    windowStart,
    windowEnd: addHours(windowStart, 4).toISOString(),
    ...fields,
  };
}

export const publishJob = (client, fields) =>
  readBody(client.post('/jobs', buildJobInput(client.server, fields)));

export const readJob = (actor, job) => readBody(actor.get(`/jobs/${job.id}`));

export const buildOfferInput = (job, fields) => ({
  priceCents: 8000,
  proposedStart: job.windowStart,
  message: 'Happy to help.',
  ...fields,
});

export const makeOffer = (notary, job, fields) =>
  readBody(notary.post(`/jobs/${job.id}/offers`, buildOfferInput(job, fields)));

/** Submits a page of the payment stand-in. `outcome` is "approve", "refuse" or "timeout". */
export const submitProviderPage = (url, outcome = 'approve') =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' });

export async function payForOffer(client, offer, outcome) {
  const payment = await readBody(client.post(`/offers/${offer.id}/accept`));
  await submitProviderPage(payment.sheetUrl, outcome);
  return readBody(client.post(`/payments/${payment.id}/confirm`));
}

// Each factory takes optional `{ client, notary, job, offer }`, where `job` and `offer` are input
// fields, and returns the actors with the created resources.

export async function createOfferedJob(server, options = {}) {
  const client = options.client ?? (await createClient(server));
  const notary = options.notary ?? (await createNotary(server));
  const job = await publishJob(client, options.job);
  return { client, notary, job, offer: await makeOffer(notary, job, options.offer) };
}

export async function createScheduledJob(server, options) {
  const scenario = await createOfferedJob(server, options);
  const payment = await payForOffer(scenario.client, scenario.offer);
  return { ...scenario, payment, job: await readJob(scenario.client, scenario.job) };
}

export async function createStartedJob(server, options) {
  const scenario = await createScheduledJob(server, options);
  return {
    ...scenario,
    job: await readBody(scenario.notary.post(`/jobs/${scenario.job.id}/start`)),
  };
}

export async function createCompletedJob(server, options) {
  const scenario = await createStartedJob(server, options);
  return {
    ...scenario,
    job: await readBody(
      scenario.notary.post(`/jobs/${scenario.job.id}/complete`, { journalEntries: 1 }),
    ),
  };
}
