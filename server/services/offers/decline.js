import { DECLINE_REASON_LABELS } from '@embossa/domain/catalog.js';
import { applyAction, SYSTEM } from '../jobs/actions.js';
import { createNotifications } from '../notifications/create.js';
import { abandonAttempt } from '../payments/failures.js';

/** Declines the locked job's pending offers that match `where`, and returns how many. */
export async function declineOffers(tx, job, declineReason, where) {
  const [count, offers] = await tx.models.Offer.update(
    { status: 'declined', declineReason },
    {
      where: { ...where, jobId: job.id, status: 'pending' },
      returning: true,
      transaction: tx.transaction,
    },
  );
  if (count === 0) return 0;

  await abandonAttempt(tx, { jobId: job.id, offerId: offers.map(({ id }) => id) }, 'unavailable');
  const title = `Your offer on ${job.documentType} in ${job.city} has closed`;
  const body = DECLINE_REASON_LABELS[declineReason];
  const userIds = offers.map(({ notaryId }) => notaryId);
  await createNotifications(tx, [{ userIds, jobId: job.id, type: 'offer_declined', title, body }]);
  return count;
}

/** Like declineOffers, for a job that stays Open: its offerCount and timeline are updated too. */
export async function declineOffersOnOpenJob(tx, job, declineReason, where) {
  const count = await declineOffers(tx, job, declineReason, where);
  if (count > 0)
    await applyAction(tx, job, SYSTEM, 'declineOffer', {
      changes: { offerCount: job.offerCount - count },
    });
}
