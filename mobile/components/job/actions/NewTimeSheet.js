import { timeProposalSchema } from '@embossa/domain/schemas/jobs.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { useNow } from '../../../hooks/useNow.js';
import { getPartyName } from '../../../utils/jobStatusText.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { AppointmentFields } from '../AppointmentFields.js';

export function NewTimeSheet({ job, onClose }) {
  const now = useNow();
  const form = useJobActionForm({
    job,
    action: 'proposeTime',
    schema: timeProposalSchema,
    defaultValues: { appointmentAt: job.appointmentAt },
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Propose a new time"
      text={`The appointment stays on ${formatDateTime(job.appointmentAt, job.timeZone)} unless ${getPartyName(job)} agrees.`}
      confirmLabel="Send proposal"
      onClose={onClose}
    >
      <AppointmentFields control={form.control} name="appointmentAt" job={job} earliest={now} />
    </FormSheet>
  );
}
