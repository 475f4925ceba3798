import { randomUUID } from 'node:crypto';
import { addHours } from '@embossa/domain/instants.js';
import { requestCode } from '../../support/accounts.js';
import { createClient, generatePhone, readBody } from '../../support/actors.js';
import { addCredential, createImage } from '../../support/files.js';
import { buildJobInput, buildOfferInput } from '../../support/jobs.js';
import {
  createCallers,
  createPrivateOpenJob,
  createPrivateScheduledJob,
} from '../../support/privateJob.js';

const buildNewTime = ({ job }) => ({ appointmentAt: addHours(job.windowStart, 1) });

const postAsNotary = ({ notary, job }, action, body) =>
  readBody(notary.post(`/jobs/${job.id}/${action}`, body));

const passAppointment = ({ job }, { clock }) => clock.setTime(addHours(job.windowStart, 1));

const extendScenario = (createScenario, runStep) => async (server) => {
  const scenario = await createScenario(server);
  await runStep(scenario, server);
  return scenario;
};

const createStarted = extendScenario(createPrivateScheduledJob, (scenario) =>
  postAsNotary(scenario, 'start'),
);

/** The states in which a route succeeds for whoever may call it. */
export const SCENARIO_FACTORIES = {
  accounts: createCallers,
  async credential(server) {
    const callers = await createCallers(server);
    return { ...callers, credential: await addCredential(callers.notary) };
  },
  open: createPrivateOpenJob,
  scheduled: createPrivateScheduledJob,
  proposed: extendScenario(createPrivateScheduledJob, (scenario) =>
    postAsNotary(scenario, 'new-time', buildNewTime(scenario)),
  ),
  scheduledPastAppointment: extendScenario(createPrivateScheduledJob, passAppointment),
  started: createStarted,
  startedPastAppointment: extendScenario(createStarted, passAppointment),
  completed: extendScenario(createStarted, (scenario) =>
    postAsNotary(scenario, 'complete', { journalEntries: 1 }),
  ),
};

/** The scenario's resource whose id fills ":id", by the path segment before it. */
export const RESOURCE_KEYS = {
  jobs: 'job',
  offers: 'offer',
  payments: 'payment',
  documents: 'document',
  credentials: 'credential',
  notaries: 'notary',
  blocks: 'notary',
};

const addCode = async (server, recipient, fields) => ({
  ...recipient,
  ...fields,
  code: await requestCode(server, recipient),
});

/** The valid query, body or upload of each route that needs one, from `(scenario, server)`. */
export const INPUT_FACTORIES = {
  'POST /geocode': () => ({ address: '78704' }),
  'POST /geocode/reverse': () => ({ lat: 30.25, lng: -97.75 }),
  'GET /price-guide': () => ({ documentType: 'Deed', mode: 'mobile', zip: '78704' }),
  'POST /jobs': (scenario, server) => buildJobInput(server, { address: '9 Madison Ct 78704' }),
  'PATCH /jobs/:id': () => ({ notes: 'Changed' }),
  'POST /jobs/:id/review': () => ({ stars: 5 }),
  'POST /jobs/:id/on-my-way': () => ({ etaMinutes: 15 }),
  'POST /jobs/:id/complete': () => ({ journalEntries: 1 }),
  'POST /jobs/:id/incomplete': () => ({ cause: 'signer_absent' }),
  'POST /jobs/:id/new-time': buildNewTime,
  'POST /jobs/:id/new-time/accept': buildNewTime,
  'POST /jobs/:id/dispute': () => ({ reason: 'A page was missed.' }),
  'POST /jobs/:id/offers': ({ job }) => buildOfferInput(job),
  'POST /me/credentials': () => ({ kind: 'bond' }),
  'GET /me/earnings.csv': () => ({ year: 2027 }),
  'POST /auth/codes': () => ({ phone: generatePhone() }),
  'POST /auth/sign-up': (scenario, server) =>
    addCode(server, { phone: generatePhone() }, { role: 'client', displayName: 'Sam Lee' }),
  'POST /auth/sign-in': async (scenario, server) =>
    addCode(server, { phone: (await createClient(server)).phone }),
  'PUT /me/phone': (scenario, server) => addCode(server, { phone: generatePhone() }),
  'PUT /me/email': (scenario, server) => addCode(server, { email: `${randomUUID()}@example.com` }),
  'PUT /me/photo': async () => ({ bytes: await createImage().jpeg().toBuffer() }),
  'POST /reports': ({ message }) => ({
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
  }),
  'POST /me/blocks': ({ notary }) => ({ userId: notary.id }),
};
