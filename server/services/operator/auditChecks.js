import { CANCEL_REASONS } from '@embossa/domain/cancellations.js';
import { PLATFORM_FEE_PERCENT } from '@embossa/domain/limits.js';

const FEE_KEEPING_REASONS = Object.keys(CANCEL_REASONS).filter(
  (reason) => CANCEL_REASONS[reason].keepsFee,
);

// Conditions that no row may meet, over a job `j`, its funded payment `p` and its payout `o`.
// The amounts are derived in SQL on purpose, as a check on the JavaScript that wrote them.
const VIOLATIONS = {
  'booked job has no hold and no payment due': `j.status IN ('scheduled', 'in_progress') AND NOT j."isPaymentDue" AND p.status IS DISTINCT FROM 'held'`,
  'completed job has no payment and no payment due': `j.status = 'completed' AND p.id IS NULL AND NOT j."isPaymentDue" AND j."disputeStatus" IS DISTINCT FROM 'refunded'`,
  'payment is due although one is funded': `j."isPaymentDue" AND p.id IS NOT NULL`,
  'payment is not for the accepted offer': `p.id IS NOT NULL AND p."offerId" IS DISTINCT FROM j."acceptedOfferId"`,
  'feeCents is not the platform fee': `p."feeCents" <> round(j."priceCents" * ${PLATFORM_FEE_PERCENT} / 100.0)`,
  'amountCents is not priceCents plus feeCents': `p."amountCents" <> j."priceCents" + p."feeCents"`,
  'settlement does not match whether the job has ended': `p.id IS NOT NULL AND (p."settlementRequestedAt" IS NULL) <> (j."endedAt" IS NULL)`,
  'refundedCents does not match the ending': `p."refundedCents" <> CASE
      WHEN j."disputeStatus" = 'refunded' THEN p."amountCents"
      WHEN j."cancelReason" = ANY('{${FEE_KEEPING_REASONS}}') THEN j."priceCents"
      WHEN j.status = 'cancelled' THEN p."amountCents"
      ELSE 0 END`,
  'payment status does not match refundedCents': `p."reconcileAt" IS NULL AND (p.status = 'refunded') <> (p."refundedCents" > 0)`,
  'captured payment has no payout': `p.status = 'captured' AND p."refundedCents" = 0 AND o.id IS NULL`,
  'payout has no captured payment': `o.id IS NOT NULL AND (p.status IS DISTINCT FROM 'captured' OR p."refundedCents" > 0)`,
  'payout differs from the accepted offer': `o."amountCents" <> j."priceCents" OR o."notaryId" <> j."notaryId"`,
  'payout was paid before the dispute period ended': `o."paidAt" < o."payableAt" OR (o.status = 'paid' AND j."disputeStatus" = 'open')`,
};

export const LIST_LEDGER_VIOLATIONS = {
  name: 'list-ledger-violations',
  text: `
    SELECT j.id AS "jobId", checks.problem
    FROM jobs j
    LEFT JOIN payments p ON p."jobId" = j.id AND p.status IN ('held', 'captured', 'refunded')
    LEFT JOIN payouts o ON o."jobId" = j.id
    CROSS JOIN LATERAL (VALUES
      ${Object.entries(VIOLATIONS).map(([problem, condition]) => `('${problem}', ${condition})`)}
    ) checks (problem, "isViolated")
    WHERE checks."isViolated"`,
};
