import { calculateFeeCents, calculateTotalCents } from '@embossa/domain/money.js';
import { runTransaction } from '../../database/transactions.js';
import { NotFoundError } from '../../errors.js';
import { assertActionAllowed } from '../jobs/actions.js';
import { findBookingError } from '../offers/schedule.js';
import { lockOffer } from '../offers/withdraw.js';
import { abandonAttempts } from './failures.js';
import { ensureIntent } from './holds.js';
import { reconcilePayment } from './reconcile.js';

async function findOwnOffer({ models }, user, offerId) {
  const offer = await models.Offer.findByPk(offerId, {
    include: { association: 'job', where: { clientId: user.id } },
  });
  if (!offer) throw new NotFoundError('offer');
  return offer;
}

async function createAttempt(tx, user, offerId) {
  const { clock, models, transaction } = tx;
  const { job, offer } = await lockOffer(tx, offerId);
  // A retry after a lost reply gets the hold that already exists.
  const held =
    job.status === 'scheduled' &&
    (await models.Payment.findOne({
      where: { jobId: job.id, offerId, status: 'held' },
      transaction,
    }));
  if (held) return held;

  const isAccepted = offer.status === 'accepted';
  assertActionAllowed(tx, job, user, isAccepted ? 'payAgain' : 'acceptOffer');
  const bookingError = !isAccepted && (await findBookingError(tx, job, offer));
  if (bookingError) throw bookingError;

  await abandonAttempts(tx, { jobId: job.id }, 'replaced');
  const now = clock.now();
  return models.Payment.create(
    {
      jobId: job.id,
      offerId,
      amountCents: calculateTotalCents(offer.priceCents),
      feeCents: calculateFeeCents(offer.priceCents),
      reconcileAt: now,
      createdAt: now,
    },
    { transaction },
  );
}

/** Starts paying for an offer, or paying again for an accepted offer whose hold was lost. */
export async function startPayment(context, user, offerId) {
  const { jobId } = await findOwnOffer(context, user, offerId);
  // The previous attempt may have been approved without the app hearing of it.
  const previous = await context.models.Payment.findOne({ where: { jobId, status: 'pending' } });
  if (previous) await reconcilePayment(context, previous.id);

  const payment = await runTransaction(context, (tx) => createAttempt(tx, user, offerId));
  await ensureIntent(context, payment);
  return payment;
}

export async function confirmPayment(context, user, paymentId) {
  const { models } = context;
  const payment = await models.Payment.findByPk(paymentId);
  if (!payment || !(await models.Job.count({ where: { id: payment.jobId, clientId: user.id } })))
    throw new NotFoundError('payment');
  const hasProviderAnswered = await reconcilePayment(context, paymentId);
  await payment.reload();
  return { payment, isOutcomeUnknown: !hasProviderAnswered && payment.status === 'pending' };
}
