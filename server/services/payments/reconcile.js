import { hasPassed } from '@embossa/domain/instants.js';
import { Op } from 'sequelize';
import { PaymentProviderError } from '../../providers/payments.js';
import { processEach } from '../queue.js';
import { resolveAttempt } from './attempts.js';
import { ensureIntent, renewHold } from './holds.js';
import { settlePayment } from './settlement.js';

// The longest chain is pending → held → captured → refunded.
const MAX_STEPS = 4;

function chooseStep(payment) {
  if (payment.status === 'pending') return resolveAttempt;
  return payment.status === 'held' && !payment.settlementRequestedAt ? renewHold : settlePayment;
}

const isDue = (payment, now) => payment.reconcileAt !== null && hasPassed(payment.reconcileAt, now);

/**
 * Brings the provider and the payment row into agreement. It is safe to repeat and to run in
 * several processes at once. Returns false if the provider didn't answer: the payment then stays
 * due, and the next sweep continues from wherever this call stopped.
 */
export async function reconcilePayment(context, paymentId) {
  const { clock, logger, models } = context;
  try {
    for (let stepIndex = 0; stepIndex < MAX_STEPS; stepIndex += 1) {
      const payment = await models.Payment.findByPk(paymentId);
      const isPolling = stepIndex === 0 && payment.status === 'pending';
      if (!isPolling && !isDue(payment, clock.now())) break;
      await ensureIntent(context, payment);
      await chooseStep(payment)(context, payment);
    }
    return true;
  } catch (error) {
    if (!(error instanceof PaymentProviderError)) throw error;
    logger.warn({ err: error, paymentId }, 'payment provider call failed');
    return false;
  }
}

export async function reconcileDuePayments(context) {
  const payments = await context.models.Payment.findAll({
    attributes: ['id'],
    where: { reconcileAt: { [Op.lte]: context.clock.now() } },
    order: ['reconcileAt'],
  });
  await processEach(context, payments, ({ id }) => reconcilePayment(context, id));
}
