import { accountChangesSchema } from '@embossa/domain/schemas/accounts.js';
import { useUpdateAccount } from './account.js';
import { useValidatedForm } from './useValidatedForm.js';

/** A form that saves the account fields named in `defaultValues`. */
export function useAccountForm(defaultValues) {
  const { mutateAsync } = useUpdateAccount();
  return useValidatedForm({ schema: accountChangesSchema, defaultValues, onSubmit: mutateAsync });
}
