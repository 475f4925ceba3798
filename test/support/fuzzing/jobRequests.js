import { addHours } from '@embossa/domain/instants.js';
import { createClient, createNotary, readBody } from '../actors.js';
import { addDocument } from '../files.js';
import {
  buildJobInput,
  buildOfferInput,
  createCompletedJob,
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  publishJob,
} from '../jobs.js';

const getNewTime = (job) => ({ appointmentAt: addHours(job.appointmentAt, 1).toISOString() });

async function createProposal(server) {
  const scenario = await createScheduledJob(server);
  const { job, notary } = scenario;
  await readBody(notary.post(`/jobs/${job.id}/new-time`, getNewTime(job)));
  return scenario;
}

const advancePastAppointment = (createScenario) => async (server) => {
  const scenario = await createScenario(server);
  server.clock.setTime(addHours(scenario.job.appointmentAt, 2));
  return scenario;
};

/** A request by `role` about the `resourceName` of a new scenario. */
const defineRequest =
  (createScenario, role, body, resourceName = 'job') =>
  async (server) => {
    const scenario = await createScenario(server);
    return { actor: scenario[role], id: scenario[resourceName].id, body };
  };

const defineNewTimeRequest = (createScenario) => async (server) => {
  const { client, job } = await createScenario(server);
  return { actor: client, id: job.id, body: getNewTime(job) };
};

async function buildDocumentRequest(server) {
  const actor = await createClient(server);
  return { actor, id: (await addDocument(actor, await publishJob(actor))).id };
}

export const JOB_REQUESTS = {
  'post /jobs': (server) => ({ body: buildJobInput(server) }),
  'get /jobs/:id': defineRequest(createOfferedJob, 'client'),
  'patch /jobs/:id': defineRequest(createOfferedJob, 'client', { notes: 'Two copies' }),
  'get /jobs/:id/calendar.ics': defineRequest(createScheduledJob, 'client'),
  'get /jobs/:id/messages': defineRequest(createScheduledJob, 'client'),
  'post /jobs/:id/on-my-way': defineRequest(createScheduledJob, 'notary', { etaMinutes: 20 }),
  'post /jobs/:id/start': defineRequest(createScheduledJob, 'notary'),
  'post /jobs/:id/not-started': defineRequest(createStartedJob, 'client'),
  'post /jobs/:id/complete': defineRequest(createStartedJob, 'notary', { journalEntries: 1 }),
  'post /jobs/:id/cancel': defineRequest(createScheduledJob, 'client'),
  'post /jobs/:id/no-show': defineRequest(advancePastAppointment(createScheduledJob), 'client'),
  'post /jobs/:id/incomplete': defineRequest(advancePastAppointment(createStartedJob), 'notary', {
    cause: 'signer_absent',
  }),
  'post /jobs/:id/new-time': defineNewTimeRequest(createScheduledJob),
  'post /jobs/:id/new-time/accept': defineNewTimeRequest(createProposal),
  'post /jobs/:id/new-time/decline': defineRequest(createProposal, 'client'),
  'post /jobs/:id/dispute': defineRequest(createCompletedJob, 'client', { reason: 'No seal' }),
  'post /jobs/:id/review': defineRequest(createCompletedJob, 'client', { stars: 5 }),
  'post /jobs/:id/offers': async (server) => {
    const job = await publishJob(await createClient(server), { mode: 'in_person' });
    const body = buildOfferInput(job, { officeAddress: '600 Congress Ave, Austin, TX 78701' });
    return { actor: await createNotary(server), id: job.id, body };
  },
  'post /offers/:id/withdraw': defineRequest(createOfferedJob, 'notary', undefined, 'offer'),
  'post /offers/:id/accept': defineRequest(createOfferedJob, 'client', undefined, 'offer'),
  'post /payments/:id/confirm': defineRequest(createScheduledJob, 'client', undefined, 'payment'),
  'post /jobs/:id/documents': defineRequest(createOfferedJob, 'client'),
  'get /documents/:id/file': buildDocumentRequest,
  'delete /documents/:id': buildDocumentRequest,
};
