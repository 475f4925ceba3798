import { randomUUID } from 'node:crypto';
import { attachFile } from '../files.js';
import { buildJobInput, buildOfferInput } from '../jobs.js';
import { SYSTEM_CLOCK } from '../production/proxiedApi.js';
import { buildMessageInput } from '../sockets.js';
import { waitUntil } from '../waitUntil.js';

const ANSWER_TIMEOUT_MS = 90_000;

// The offer is $80, and the platform fee $8.
const COMPLETED = { status: 'completed', isConfirmed: true, leadHours: 48, chargeCents: 8800 };
const CANCELLED_EARLY = { status: 'cancelled', isConfirmed: true, leadHours: 48, chargeCents: 0 };
const CANCELLED_LATE = { ...CANCELLED_EARLY, leadHours: 12, chargeCents: 800 };
const CANCELLED_AT_CHECKOUT = { ...CANCELLED_EARLY, isConfirmed: false };
const PLANS = [...Array(6).fill(COMPLETED), CANCELLED_EARLY, CANCELLED_LATE, CANCELLED_AT_CHECKOUT];

/**
 * Repeats a request after a lost connection, a 503 or an unknown payment outcome, and throws for any
 * other error. Returns null for a 409 on a repeat, which means that an earlier attempt committed.
 */
export async function sendUntilAnswered(sendRequest) {
  let attemptCount = 0;
  const { status, body } = await waitUntil(async () => {
    attemptCount += 1;
    const response = await sendRequest().catch(() => null);
    return response?.status !== 503 && !response?.body.isOutcomeUnknown && response;
  }, ANSWER_TIMEOUT_MS);
  if (status < 400) return body;
  if (status === 409 && attemptCount > 1) return null;
  throw new Error(`${sendRequest} returned ${status}: ${JSON.stringify(body)}`);
}

async function emitOnNewSocket(actor, event, payload) {
  const socket = actor.openSocket();
  try {
    const body = await new Promise((resolve, reject) => {
      socket.io.once('close', reject);
      socket.once('connect_error', reject).emitWithAck(event, payload).then(resolve, reject);
    });
    return { status: body.error?.status ?? 200, body };
  } finally {
    socket.close();
  }
}

const sendMessage = async (actor, input) =>
  (await sendUntilAnswered(() => emitOnNewSocket(actor, 'message:send', input))).message;

const post = (actor, path, body) => sendUntilAnswered(() => actor.post(path, body));

async function makeOffer(notary, job) {
  const offer = await post(notary, `/jobs/${job.id}/offers`, buildOfferInput(job));
  return offer ?? (await sendUntilAnswered(() => notary.get(`/jobs/${job.id}`))).ownOffer;
}

/** Takes one job from posting to its end, and returns its plan with what the server acknowledged. */
export async function driveJob(api, { client, notary }, jobIndex) {
  const plan = PLANS[jobIndex % PLANS.length];
  const jobInput = buildJobInput({ clock: SYSTEM_CLOCK }, { leadHours: plan.leadHours });
  const job = await sendUntilAnswered(() =>
    client.post('/jobs', jobInput).set('Idempotency-Key', `job-${jobIndex}`),
  );
  const jobPath = `/jobs/${job.id}`;
  const upload = { id: randomUUID() };
  const document = await sendUntilAnswered(() =>
    attachFile(client.post(`${jobPath}/documents`), upload),
  );
  const offer = await makeOffer(notary, job);
  const payment = await post(client, `/offers/${offer.id}/accept`);
  await sendUntilAnswered(() => api.submitProviderPage(payment.sheetUrl));

  const record = { plan, job, document, offer, payment };
  if (plan.isConfirmed) {
    await post(client, `/payments/${payment.id}/confirm`);
    record.message = await sendMessage(client, buildMessageInput(job));
  }
  if (plan.status === 'completed') {
    await post(notary, `${jobPath}/start`);
    await post(notary, `${jobPath}/complete`, { journalEntries: 1 });
    await post(client, `${jobPath}/review`, { stars: 5 });
  } else {
    await post(client, `${jobPath}/cancel`);
  }
  return record;
}
