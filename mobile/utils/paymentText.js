import { formatDay } from '@embossa/domain/timeFormat.js';

export const getAcceptedOffer = (job) => job.offers.find(({ id }) => id === job.acceptedOfferId);

/** The offer that the Pay button is for: one whose hold was lost, or whose payment was left unfinished. */
export function findPayableOffer(job) {
  if (job.isPaymentDue) return getAcceptedOffer(job);
  return job.offers.find(({ id, status }) => id === job.payment?.offerId && status === 'pending');
}

/** The state of a booked or ended job's money: a status `label` and `tone`, and its bottom line. */
export function summarizePayment(job) {
  const { payment } = job;
  const { totalCents } = getAcceptedOffer(job);
  if (job.isPaymentDue)
    return { label: 'Payment needed', tone: 'danger', totalLabel: 'To pay', totalCents };
  if (!job.endedAt)
    return { label: 'Held', tone: 'scheduled', totalLabel: 'Total held', totalCents };
  if (payment.status === 'failed')
    return { label: 'Not charged', tone: 'neutral', totalLabel: 'Total charged', totalCents: 0 };

  const { refundedCents } = payment;
  const chargedCents = totalCents - refundedCents;
  if (refundedCents > 0)
    return {
      label: 'Refunded',
      tone: 'neutral',
      totalLabel: chargedCents > 0 ? 'Fee kept' : 'Total charged',
      totalCents: chargedCents,
      refundedCents,
    };
  const status =
    payment.status === 'captured'
      ? { label: job.viewerRole === 'client' ? 'Paid' : 'Charged', tone: 'success' }
      : { label: 'Processing', tone: 'warning' };
  return { ...status, totalLabel: 'Total charged', totalCents };
}

export function summarizeEarning({ status, disputeStatus, priceCents }) {
  if (status === 'cancelled' || disputeStatus === 'refunded')
    return { label: 'You earned', cents: 0 };
  return { label: status === 'completed' ? 'You earned' : 'You earn', cents: priceCents };
}

export function describePayout({ status, isDisputed, paidAt, payableAt }, timeZone) {
  if (status === 'paid') return `Paid out on ${formatDay(paidAt, timeZone)}`;
  return isDisputed
    ? 'The payout waits for the dispute'
    : `Payout from ${formatDay(payableAt, timeZone)}`;
}
