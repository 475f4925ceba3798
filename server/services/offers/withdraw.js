import { runTransaction } from '../../database/transactions.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { applyAction, assertActionAllowed, lockJob } from '../jobs/actions.js';
import { abandonAttempt } from '../payments/failures.js';

/** Locks the offer's job, and returns both as they are under that lock. */
export async function lockOffer(tx, offerId) {
  const { models, transaction } = tx;
  const offer = await models.Offer.findByPk(offerId, { transaction });
  if (!offer) throw new NotFoundError('offer');
  const job = await lockJob(tx, offer.jobId);
  return { job, offer: await offer.reload({ transaction }) };
}

async function applyWithdrawal(tx, notary, { job, offer }) {
  await offer.update({ status: 'withdrawn' }, { transaction: tx.transaction });
  await abandonAttempt(tx, { jobId: job.id, offerId: offer.id }, 'unavailable');
  await applyAction(tx, job, notary, 'withdrawOffer', {
    changes: { offerCount: job.offerCount - 1 },
  });
}

export const withdrawOffer = (context, user, offerId) =>
  runTransaction(context, async (tx) => {
    const { job, offer } = await lockOffer(tx, offerId);
    if (offer.notaryId !== user.id) throw new NotFoundError('offer');
    if (offer.status !== 'pending')
      throw new ConflictError('wrong_state', `This offer is already ${offer.status}.`);
    assertActionAllowed(tx, job, user, 'withdrawOffer');
    await applyWithdrawal(tx, user, { job, offer });
    return offer;
  });

export async function withdrawAllOffers(tx, notary) {
  const { models, transaction } = tx;
  for (const { id } of await models.Offer.findAll({
    where: { notaryId: notary.id, status: 'pending' },
    order: ['jobId'],
    transaction,
  })) {
    const locked = await lockOffer(tx, id);
    if (locked.offer.status === 'pending') await applyWithdrawal(tx, notary, locked);
  }
}
