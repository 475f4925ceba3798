import { abandonAttempts } from '../payments/failures.js';

/**
 * Sets `changes` on the pending offers of the locked `jobs` that match `where`, and abandons their
 * payment attempts. Returns `{ job, notaryIds }` for each job that had such offers.
 */
export async function closeOffers(tx, jobs, changes, where) {
  if (jobs.length === 0) return [];
  const resultsByJobId = new Map(jobs.map((job) => [job.id, { job, notaryIds: [] }]));
  const jobIds = [...resultsByJobId.keys()];
  const [, offers] = await tx.models.Offer.update(changes, {
    where: { ...where, jobId: jobIds, status: 'pending' },
    returning: true,
    transaction: tx.transaction,
  });
  if (offers.length === 0) return [];

  await abandonAttempts(tx, { jobId: jobIds, offerId: offers.map(({ id }) => id) }, 'unavailable');
  for (const { jobId, notaryId } of offers) resultsByJobId.get(jobId).notaryIds.push(notaryId);
  return [...resultsByJobId.values()].filter(({ notaryIds }) => notaryIds.length > 0);
}

/** Converts a result of closeOffers to the applyActions update of a job that stays Open. */
export const buildOfferCountUpdate = ({ job, notaryIds }) => ({
  job,
  changes: { offerCount: job.offerCount - notaryIds.length },
});
