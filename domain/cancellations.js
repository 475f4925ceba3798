import { addHours, isBefore } from './instants.js';
import { FREE_CANCELLATION_HOURS } from './limits.js';
import { calculateTotalCents } from './money.js';

/** Every `cancelReason` of a Cancelled job. The client gets back everything unless `keepsFee`. */
export const CANCEL_REASONS = {
  client_cancelled: { label: 'Cancelled by the client' },
  client_cancelled_late: {
    label: `Cancelled by the client within ${FREE_CANCELLATION_HOURS} hours`,
    keepsFee: true,
  },
  notary_cancelled: { label: "The notary couldn't make it" },
  no_show: { label: "The notary didn't come" },
  signer_absent: { label: "Couldn't complete: a signer was absent", keepsFee: true },
  signer_unidentified: { label: "Couldn't complete: a signer had no ID", keepsFee: true },
  signer_unwilling: {
    label: "Couldn't complete: a signer was unwilling or unable",
    keepsFee: true,
  },
  abandoned: { label: 'The signing was never started' },
  unpaid: { label: 'No payment was held by the appointment' },
  operator_cancelled: { label: 'Cancelled by Embossa support' },
  account_closed: { label: 'An account on this job was closed' },
};

export const INCOMPLETE_REASONS = ['signer_absent', 'signer_unidentified', 'signer_unwilling'];

export const getFreeCancellationDeadline = (job) =>
  addHours(job.windowStart, -FREE_CANCELLATION_HOURS);

/** The cancelReason that applies when the party with `role` cancels at `now`. */
export function getPartyCancelReason(job, role, now) {
  if (role === 'notary') return 'notary_cancelled';
  const isFree = job.status === 'open' || isBefore(now, getFreeCancellationDeadline(job));
  return isFree ? 'client_cancelled' : 'client_cancelled_late';
}

/** Splits the money held for `job` into what goes back to the client and what is kept. */
export function calculateRefund(job, cancelReason) {
  if (job.status === 'open' || job.isPaymentDue) return { refundedCents: 0, keptCents: 0 };
  const totalCents = calculateTotalCents(job.priceCents);
  const refundedCents = CANCEL_REASONS[cancelReason].keepsFee ? job.priceCents : totalCents;
  return { refundedCents, keptCents: totalCents - refundedCents };
}
