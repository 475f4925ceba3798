import { CODE_LENGTH, CODE_TTL_MINUTES } from '@embossa/domain/limits.js';
import { formatPhone } from '@embossa/domain/phone.js';
import { phoneChangeSchema } from '@embossa/domain/schemas/accounts.js';
import { useSendCode } from '../../hooks/auth.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { Button } from '../common/Button.js';
import { BackButton, Header } from '../common/Header.js';
import { Intro } from '../common/Intro.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { Screen, ScrollContent } from '../common/Screen.js';
import { TextButton } from '../common/TextButton.js';
import { TextField } from '../common/TextField.js';

const CODE_SCHEMA = phoneChangeSchema.pick({ code: true });

/** Asks for the code that was sent to `recipient`, and calls `onSubmit({ ...recipient, code })`. */
export function CodeStep({ title, recipient, onSubmit, onBack, children }) {
  const resend = useSendCode();
  const form = useValidatedForm({
    schema: CODE_SCHEMA,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit({ ...recipient, code }),
  });
  useHardwareBack(true, onBack);

  return (
    <Screen
      header={<Header title={title} left={<BackButton onPress={onBack} />} />}
      footer={
        <Button label="Continue" needsNetwork isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <ScrollContent>
        <Intro
          icon="chatbox-ellipses-outline"
          title="Enter your code"
          text={`We sent ${CODE_LENGTH} digits to ${recipient.email ?? formatPhone(recipient.phone)}. They work for ${CODE_TTL_MINUTES} minutes.`}
        />
        <TextField
          control={form.control}
          name="code"
          type="code"
          label="Code"
          icon="keypad-outline"
          autoFocus
          onSubmitEditing={form.submit}
        />
        <ErrorNotice error={form.submitError ?? resend.error} />
        {children}
        {resend.isSuccess && (
          <Notice
            role="status"
            tone="success"
            icon="checkmark-circle"
            text="A new code is on its way."
          />
        )}
        <TextButton
          label="Send a new code"
          disabled={resend.isPending}
          onPress={() => resend.mutate(recipient)}
        />
      </ScrollContent>
    </Screen>
  );
}
