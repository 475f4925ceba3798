import { useJobAction } from './jobs.js';
import { useValidatedForm } from './useValidatedForm.js';

/** A form that sends its values, with any `extraFields`, as `action` on `job` and calls `onDone`. */
export function useJobActionForm({ job, action, extraFields, onDone, ...formOptions }) {
  const mutation = useJobAction(action);
  return useValidatedForm({
    ...formOptions,
    async onSubmit(values) {
      await mutation.mutateAsync({ jobId: job.id, ...values, ...extraFields });
      onDone();
    },
  });
}
