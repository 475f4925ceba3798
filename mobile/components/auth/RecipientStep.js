import { emailChangeSchema, phoneChangeSchema } from '@embossa/domain/schemas/accounts.js';
import { useSendCode } from '../../hooks/auth.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { Button } from '../common/Button.js';
import { Header } from '../common/Header.js';
import { ErrorNotice } from '../common/Notice.js';
import { Screen, ScrollContent } from '../common/Screen.js';
import { TextField } from '../common/TextField.js';

const CHANNELS = {
  phone: {
    label: 'Mobile number',
    icon: 'call-outline',
    schema: phoneChangeSchema.pick({ phone: true }),
  },
  email: {
    label: 'Email address',
    icon: 'mail-outline',
    schema: emailChangeSchema.pick({ email: true }),
  },
};

/** The screen holds this form, so that its text survives a return from the code step. */
export function useRecipientForm(channel, onCodeSent) {
  const sendCode = useSendCode();
  return useValidatedForm({
    schema: CHANNELS[channel].schema,
    defaultValues: { phone: '', email: '' },
    async onSubmit(recipient) {
      await sendCode.mutateAsync(recipient);
      onCodeSent(recipient);
    },
  });
}

export function RecipientStep({ title, intro, channel, form, children }) {
  const { label, icon } = CHANNELS[channel];
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label="Send code"
          needsNetwork
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      offlineConsequence="Sending a code needs a connection."
    >
      <ScrollContent>
        {intro}
        <TextField
          key={channel}
          control={form.control}
          name={channel}
          type={channel}
          label={label}
          icon={icon}
          autoFocus
          onSubmitEditing={form.submit}
        />
        <ErrorNotice error={form.submitError} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
