import { addHours, hasPassed, isBefore, toMillis } from '@embossa/domain/instants.js';
import { HOLD_RENEWAL_LEAD_HOURS } from '@embossa/domain/limits.js';
import { getProviderReturnUrl, PaymentProviderError } from '../../providers/payments.js';
import { failPayments, requestPaymentAgain } from './failures.js';
import { commitResult } from './results.js';

export const buildHeldColumns = (hold) => ({
  status: 'held',
  holdExpiresAt: hold.expiresAt,
  reconcileAt: addHours(hold.expiresAt, -HOLD_RENEWAL_LEAD_HOURS),
});

/** Opens the payment's intent at the provider. After a crash, the same key finds the same intent. */
export async function ensureIntent({ config, payments }, payment) {
  if (payment.providerIntentId) return;
  const { intentId, sheetUrl } = await payments.openHold({
    idempotencyKey: `open:${payment.id}`,
    amountCents: payment.amountCents,
    returnUrl: getProviderReturnUrl(config.publicUrl),
  });
  await payment.update({ providerIntentId: intentId, sheetUrl });
}

// Returns null if the provider stays unreachable until the hold has expired.
async function requestRenewal({ clock, payments }, payment) {
  try {
    return await payments.renewHold({
      intentId: payment.providerIntentId,
      idempotencyKey: `renew:${payment.id}:${toMillis(payment.holdExpiresAt)}`,
    });
  } catch (error) {
    if (error instanceof PaymentProviderError && hasPassed(payment.holdExpiresAt, clock.now()))
      return null;
    throw error;
  }
}

export async function renewHold(context, payment) {
  const hold = await requestRenewal(context, payment);
  await commitResult(context, payment, async (tx, current, job) => {
    if (hold?.status === 'held' && isBefore(current.holdExpiresAt, hold.expiresAt)) {
      await current.update(buildHeldColumns(hold), { transaction: tx.transaction });
    } else {
      await failPayments(tx, [current], 'lapsed');
      await requestPaymentAgain(tx, job);
    }
  });
}
