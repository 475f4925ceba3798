import { calculateRefund, getPartyCancelReason } from '@embossa/domain/cancellations.js';
import { FREE_CANCELLATION_HOURS } from '@embossa/domain/limits.js';
import { cancellationSchema } from '@embossa/domain/schemas/jobs.js';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { TextField } from '../../common/TextField.js';
import { RefundSummary } from './RefundSummary.js';

const EXPLANATIONS = {
  client_cancelled: `It's more than ${FREE_CANCELLATION_HOURS} hours before your window, so everything comes back.`,
  client_cancelled_late: `Free cancellation ended ${FREE_CANCELLATION_HOURS} hours before your window, so the platform fee is kept.`,
  notary_cancelled:
    'The job ends and the client is told at once. If another time would work, propose that instead.',
};

export function CancelSheet({ job, onClose }) {
  const cancelReason = getPartyCancelReason(job, job.viewerRole, useNow());
  const refund = calculateRefund(job, cancelReason);
  const form = useJobActionForm({
    job,
    action: 'cancel',
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    extraFields: { expectedRefundCents: refund.refundedCents },
    onDone: onClose,
  });
  const isFreeOfCharge = job.viewerRole === 'client' && refund.refundedCents === 0;

  return (
    <FormSheet
      form={form}
      title="Cancel this job?"
      text={
        isFreeOfCharge ? 'You pay $0.00, and any offers are declined.' : EXPLANATIONS[cancelReason]
      }
      confirmLabel="Cancel job"
      cancelLabel="Keep job"
      isDestructive
      onClose={onClose}
    >
      <RefundSummary refund={refund} />
      {job.acceptedOfferId && (
        <TextField control={form.control} name="reason" label="Reason" isOptional />
      )}
    </FormSheet>
  );
}
