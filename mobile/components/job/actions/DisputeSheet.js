import { REASON_MAX_LENGTH } from '@embossa/domain/limits.js';
import { disputeSchema } from '@embossa/domain/schemas/jobs.js';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { TextField } from '../../common/TextField.js';

export function DisputeSheet({ job, onClose }) {
  const form = useJobActionForm({
    job,
    action: 'dispute',
    schema: disputeSchema,
    defaultValues: { reason: '' },
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Dispute this charge"
      text="Embossa support reads the timeline and the chat, then refunds you or lets the charge stand. The notary sees what you write."
      confirmLabel="Send dispute"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="What went wrong?"
        limit={REASON_MAX_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
