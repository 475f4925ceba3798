import { REPORT_REASON_LABELS } from '@embossa/domain/catalog.js';
import { reportSchema } from '@embossa/domain/schemas/safety.js';
import { useCreateReport } from '../../hooks/safety.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { convertToOptions } from '../../utils/labels.js';
import { showToast } from '../../utils/toasts.js';
import { FormSheet } from '../common/ConfirmSheet.js';
import { RadioField } from '../common/RadioList.js';
import { TextField } from '../common/TextField.js';

const REASON_OPTIONS = convertToOptions(REPORT_REASON_LABELS);
const FORM_SCHEMA = reportSchema.pick({ reason: true, details: true });

/** `target` is `{ targetType, targetId }`. */
export function ReportSheet({ target, onClose }) {
  const createReport = useCreateReport();
  const form = useValidatedForm({
    schema: FORM_SCHEMA,
    defaultValues: { reason: null, details: '' },
    async onSubmit(values) {
      await createReport.mutateAsync({ ...target, ...values });
      onClose();
      showToast({ title: 'Report sent', text: 'Thank you. Embossa support will look at it.' });
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Report this ${target.targetType}`}
      text="Only Embossa support sees your report."
      confirmLabel="Send report"
      onClose={onClose}
    >
      <RadioField control={form.control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <TextField control={form.control} name="details" label="Details" isOptional multiline />
    </FormSheet>
  );
}
