import { calculateRefund, INCOMPLETE_REASONS } from '@embossa/domain/cancellations.js';
import { incompleteSigningSchema } from '@embossa/domain/schemas/jobs.js';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { convertToOptions } from '../../../utils/labels.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { RadioField } from '../../common/RadioList.js';
import { TextField } from '../../common/TextField.js';
import { RefundSummary } from './RefundSummary.js';

const CAUSE_OPTIONS = convertToOptions({
  signer_absent: 'A signer was absent',
  signer_unidentified: 'A signer had no ID',
  signer_unwilling: 'A signer was unwilling or unable',
});

export function IncompleteSheet({ job, onClose }) {
  const form = useJobActionForm({
    job,
    action: 'reportIncomplete',
    schema: incompleteSigningSchema,
    defaultValues: { cause: null, reason: '' },
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="What went wrong?"
      confirmLabel="End job"
      cancelLabel="Keep job"
      isDestructive
      onClose={onClose}
    >
      <RadioField
        control={form.control}
        name="cause"
        label="What went wrong"
        options={CAUSE_OPTIONS}
      />
      <TextField control={form.control} name="reason" label="Details" isOptional />
      <RefundSummary refund={calculateRefund(job, INCOMPLETE_REASONS[0])} />
    </FormSheet>
  );
}
