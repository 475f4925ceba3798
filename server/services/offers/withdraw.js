import { runTransaction } from '../../database/transactions.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { applyActions, assertActionAllowed, lockJob, lockJobs } from '../jobs/actions.js';
import { buildOfferCountUpdate, closeOffers } from './close.js';

/** Locks the offer's job, and returns both as they are under that lock. */
export async function lockOffer(tx, offerId) {
  const { models, transaction } = tx;
  const offer = await models.Offer.findByPk(offerId, { transaction });
  if (!offer) throw new NotFoundError('offer');
  const job = await lockJob(tx, offer.jobId);
  return { job, offer: await offer.reload({ transaction }) };
}

async function applyWithdrawals(tx, notary, jobs) {
  const results = await closeOffers(tx, jobs, { status: 'withdrawn' }, { notaryId: notary.id });
  await applyActions(tx, results.map(buildOfferCountUpdate), notary, 'withdrawOffer');
}

export const withdrawOffer = (context, user, offerId) =>
  runTransaction(context, async (tx) => {
    const { job, offer } = await lockOffer(tx, offerId);
    if (offer.notaryId !== user.id) throw new NotFoundError('offer');
    if (offer.status !== 'pending')
      throw new ConflictError('wrong_state', `This offer is already ${offer.status}.`);
    assertActionAllowed(tx, job, user, 'withdrawOffer');
    await applyWithdrawals(tx, user, [job]);
    return offer.reload({ transaction: tx.transaction });
  });

export async function withdrawAllOffers(tx, notary) {
  const offers = await tx.models.Offer.findAll({
    attributes: ['jobId'],
    where: { notaryId: notary.id, status: 'pending' },
    transaction: tx.transaction,
  });
  await applyWithdrawals(tx, notary, await lockJobs(tx, { id: offers.map(({ jobId }) => jobId) }));
}
