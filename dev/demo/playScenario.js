import { randomUUID } from 'node:crypto';
import { addDays, addHours, addMinutes } from '@embossa/domain/instants.js';
import { markChatRead } from '@embossa/server/services/chat/history.js';
import { sendMessage } from '@embossa/server/services/chat/send.js';
import { addDocument } from '@embossa/server/services/files/documents.js';
import { cancelJob } from '@embossa/server/services/jobs/cancel.js';
import { completeJob, startJob } from '@embossa/server/services/jobs/progress.js';
import { publishJob } from '@embossa/server/services/jobs/publish.js';
import { announceJob } from '@embossa/server/services/notifications/announceJob.js';
import { makeOffer } from '@embossa/server/services/offers/makeOffer.js';
import { confirmPayment, startPayment } from '@embossa/server/services/payments/checkout.js';
import { disputeJob } from '@embossa/server/services/payments/disputes.js';
import { reviewJob } from '@embossa/server/services/reviews/reviews.js';
import { HOLD_LIFETIME_DAYS } from '../standIns/payments/holds.js';
import { renderSamplePdf, stageUpload } from './files.js';
import { setClock } from './time.js';

const STEP_MINUTES = 11;
const SIGNING_MINUTES = 35;

async function payForOffer(context, client, offerId, holdExpiresAt) {
  const payment = await startPayment(context, client, offerId);
  await context.sequelize.query(
    `UPDATE stand_in.holds SET status = 'held', "expiresAt" = $2 WHERE id = $1`,
    {
      bind: [payment.providerIntentId, holdExpiresAt],
    },
  );
  await confirmPayment(context, client, payment.id);
}

async function postMessage(context, sender, jobId, { body = '', fileName }) {
  const upload = fileName && (await stageUpload(context, await renderSamplePdf(fileName, 3)));
  const attachment =
    upload && (await addDocument(context, sender, jobId, upload, { name: `${fileName}.pdf` }));
  const { message } = await sendMessage(context, sender, {
    id: randomUUID(),
    jobId,
    body,
    attachmentId: attachment?.id,
  });
  await markChatRead(context, sender, { jobId, seq: message.seq });
}

async function performSigning(
  context,
  { client, notary, offer },
  { outcome, review, dispute, signerCount = 1 },
) {
  const { jobId, proposedStart } = offer;
  await startJob(setClock(context, proposedStart), notary, jobId);
  if (outcome !== 'completed') return;
  await completeJob(setClock(context, addMinutes(proposedStart, SIGNING_MINUTES)), notary, jobId, {
    journalEntries: signerCount,
  });
  const laterContext = setClock(context, addHours(proposedStart, 2));
  if (review) await reviewJob(laterContext, client, jobId, review);
  if (dispute) await disputeJob(laterContext, client, jobId, dispute);
}

/**
 * Takes one job through the real services, from `postedAt` until it reaches `outcome`. The first
 * of its `offers` is the one that is accepted.
 */
export async function playScenario(context, users, scenario) {
  const {
    client: clientKey,
    postedAt,
    windowHours = 4,
    offers = [],
    messages = [],
    outcome,
    review,
    dispute,
    ...fields
  } = scenario;
  const client = users[clientKey];
  let stepCount = 0;
  const advanceClock = () => setClock(context, addMinutes(postedAt, STEP_MINUTES * stepCount++));

  const job = await publishJob(advanceClock(), client, {
    mode: 'mobile',
    signerCount: 1,
    windowEnd: addHours(fields.windowStart, windowHours),
    ...fields,
  });
  await announceJob(setClock(context, postedAt), { jobId: job.id });
  const createdOffers = [];
  for (const { notary, delayHours = 0, ...terms } of offers) {
    createdOffers.push(
      await makeOffer(advanceClock(), users[notary], job.id, {
        ...terms,
        proposedStart: addHours(fields.windowStart, delayHours),
      }),
    );
  }
  if (!outcome) return;

  const [offer] = createdOffers;
  // The payment stand-in keeps real time, so a backdated expiry would lapse at once.
  await payForOffer(
    advanceClock(),
    client,
    offer.id,
    addDays(context.clock.now(), HOLD_LIFETIME_DAYS),
  );
  for (const message of messages)
    await postMessage(advanceClock(), users[message.from], job.id, message);
  if (outcome === 'cancelled')
    await cancelJob(advanceClock(), client, job.id, { reason: 'The closing was postponed.' });
  else if (outcome !== 'scheduled')
    await performSigning(context, { client, notary: users[offers[0].notary], offer }, scenario);
}
