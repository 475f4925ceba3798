import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

/** Puts a failed request's error at its field of `form`, or on the form as a whole. */
export function showRequestError(form, error) {
  const [name, cause] =
    Object.entries(error.fields ?? {}).find(([field]) => field in form.getValues()) ?? [];
  if (!name) return form.setError('root.server', { message: error.message });
  // An address error has a fixed headline, with its cause in the field.
  return form.setError(
    name,
    { message: cause === error.message ? cause : `${error.message}\n${cause}` },
    { shouldFocus: true },
  );
}

/** A react-hook-form that validates with a zod `schema`, and passes its output to `onSubmit`. */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitSuccessful, isSubmitted, isSubmitting } = form.formState;

  async function submitValues(values) {
    // A KeyboardAvoidingView that mounts next wouldn't notice a keyboard that is already open.
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      showRequestError(form, error);
    }
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    submit: () => form.handleSubmit(submitValues)(),
    submitError: errors.root?.server,
    isDirty,
    isSubmitSuccessful,
    isSubmitted,
    isSubmitting,
  };
}
