import { DECLINE_REASON_LABELS } from '@embossa/domain/catalog.js';
import { applyActions, SYSTEM } from '../jobs/actions.js';
import { createNotifications } from '../notifications/create.js';
import { buildOfferCountUpdate, closeOffers } from './close.js';

/** Declines pending offers as closeOffers does, and tells their notaries. */
export async function declineOffers(tx, jobs, declineReason, where) {
  const results = await closeOffers(tx, jobs, { status: 'declined', declineReason }, where);
  await createNotifications(
    tx,
    results.map(({ job, notaryIds }) => ({
      userIds: notaryIds,
      jobId: job.id,
      type: 'offer_declined',
      title: `Your offer on ${job.documentType} in ${job.city} has closed`,
      body: DECLINE_REASON_LABELS[declineReason],
    })),
  );
  return results;
}

/** Like declineOffers, for jobs that stay Open: their offerCount and timeline are updated too. */
export async function declineOffersOnOpenJobs(tx, jobs, declineReason, where) {
  const results = await declineOffers(tx, jobs, declineReason, where);
  await applyActions(tx, results.map(buildOfferCountUpdate), SYSTEM, 'declineOffer');
}
