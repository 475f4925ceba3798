import { toIsoString } from '@embossa/domain/instants.js';
import { getProviderReturnUrl } from '../providers/payments.js';

export const presentPayment = (payment) => ({
  id: payment.id,
  jobId: payment.jobId,
  offerId: payment.offerId,
  amountCents: payment.amountCents,
  feeCents: payment.feeCents,
  refundedCents: payment.refundedCents,
  status: payment.status,
  failureReason: payment.failureReason,
});

/** For the paying client only. */
export const presentCheckout = (payment, { publicUrl }) => ({
  ...presentPayment(payment),
  sheetUrl: payment.sheetUrl,
  returnUrl: getProviderReturnUrl(publicUrl),
});

export const presentPayout = (payout, job) => ({
  id: payout.id,
  jobId: payout.jobId,
  documentType: job.documentType,
  amountCents: payout.amountCents,
  status: payout.status,
  isDisputed: job.disputeStatus === 'open',
  earnedAt: toIsoString(payout.earnedAt),
  payableAt: toIsoString(payout.payableAt),
  paidAt: toIsoString(payout.paidAt),
});
