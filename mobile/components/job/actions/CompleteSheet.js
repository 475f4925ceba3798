import { formatMoney } from '@embossa/domain/money.js';
import { completionSchema, JOURNAL_ENTRY_COUNT } from '@embossa/domain/schemas/jobs.js';
import { useController } from 'react-hook-form';
import { useShowSuccess } from '../../../context/SuccessContext.js';
import { useJobActionForm } from '../../../hooks/useJobActionForm.js';
import { FormSheet } from '../../common/ConfirmSheet.js';
import { Stepper } from '../../common/Stepper.js';
import { TextField } from '../../common/TextField.js';

export function CompleteSheet({ job, onClose }) {
  const showSuccess = useShowSuccess();
  const earning = formatMoney(job.priceCents);
  const form = useJobActionForm({
    job,
    action: 'complete',
    schema: completionSchema,
    defaultValues: { journalEntries: job.signerCount, notes: '' },
    onDone() {
      onClose();
      showSuccess({ title: 'Job complete', text: `${earning} goes to your earnings.` });
    },
  });
  const { field: entries } = useController({ control: form.control, name: 'journalEntries' });

  return (
    <FormSheet
      form={form}
      title="Complete this job"
      text={`The client is charged, and you earn ${earning}.`}
      confirmLabel="Complete job"
      onClose={onClose}
    >
      <Stepper
        label="Journal entries"
        detail="Recorded for this signing"
        range={JOURNAL_ENTRY_COUNT}
        value={entries.value}
        onChange={entries.onChange}
      />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="The client can read these."
        isOptional
        multiline
      />
    </FormSheet>
  );
}
