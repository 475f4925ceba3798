import { calculateRefund } from '@embossa/domain/cancellations.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useJobAction } from '../../../hooks/jobs.js';
import { getPartyName } from '../../../utils/jobStatusText.js';
import { ConfirmSheet } from '../../common/ConfirmSheet.js';
import { RefundSummary } from './RefundSummary.js';

// Sheets for the actions that need a confirmation and no input.

function ActionConfirmation({ job, action, onClose, ...props }) {
  const mutation = useJobAction(action);
  return (
    <ConfirmSheet
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ jobId: job.id }, { onSuccess: onClose })}
      onClose={onClose}
      {...props}
    />
  );
}

export function EarlyStartSheet({ job, onClose }) {
  return (
    <ActionConfirmation
      job={job}
      action="start"
      title="Start early?"
      text={`The appointment is ${formatDateTime(job.appointmentAt, job.timeZone)}. Start only if you're with the signers now.`}
      confirmLabel="Start now"
      onClose={onClose}
    />
  );
}

export function RevertStartSheet({ job, onClose }) {
  return (
    <ActionConfirmation
      job={job}
      action="revertStart"
      title="Hasn't started yet?"
      text={`The job goes back to Scheduled, and we tell ${getPartyName(job)}.`}
      confirmLabel="Return to Scheduled"
      onClose={onClose}
    />
  );
}

export function NoShowSheet({ job, onClose }) {
  return (
    <ActionConfirmation
      job={job}
      action="reportNoShow"
      title={`${getPartyName(job)} didn't come?`}
      text="The job ends, and you can post it again straight away."
      confirmLabel="End job"
      cancelLabel="Keep waiting"
      isDestructive
      onClose={onClose}
    >
      <RefundSummary refund={calculateRefund(job, 'no_show')} />
    </ActionConfirmation>
  );
}
