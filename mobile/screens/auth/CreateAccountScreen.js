import { newAccountSchema } from '@embossa/domain/schemas/accounts.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CodeStep } from '../../components/auth/CodeStep.js';
import { LegalLinks } from '../../components/auth/LegalLinks.js';
import { Button } from '../../components/common/Button.js';
import { ChoiceTile } from '../../components/common/ChoiceCard.js';
import { DiscardGuard } from '../../components/common/DiscardGuard.js';
import { Header } from '../../components/common/Header.js';
import { Intro } from '../../components/common/Intro.js';
import { Row } from '../../components/common/Layout.js';
import { ErrorNotice } from '../../components/common/Notice.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { TextField } from '../../components/common/TextField.js';
import { CommissionFields } from '../../components/notary/CommissionFields.js';
import { useAuthentication } from '../../hooks/auth.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

const EMPTY_FIELDS = {
  displayName: '',
  commissionState: '',
  commissionNumber: '',
  commissionExpiry: '',
  baseZip: '',
};

export function CreateAccountScreen({ route }) {
  const { phone = '', ...destination } = route.params ?? {};
  const { startSignUp, signUp } = useAuthentication(destination);
  const [details, setDetails] = useState(null);
  const form = useValidatedForm({
    schema: newAccountSchema,
    defaultValues: {
      ...EMPTY_FIELDS,
      phone,
      role: destination.next === 'MakeOffer' ? 'notary' : 'client',
    },
    async onSubmit(values) {
      await startSignUp(values);
      setDetails(values);
    },
  });
  const { control } = form;
  const { field: role } = useController({ control, name: 'role' });

  if (details) {
    return (
      <CodeStep
        title="Create account"
        recipient={{ phone: details.phone }}
        onSubmit={({ code }) => signUp({ ...details, code })}
        onBack={() => setDetails(null)}
      >
        <DiscardGuard hasChanges />
      </CodeStep>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button label="Send code" needsNetwork isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen header={<Header title="Create account" />} footer={footer}>
      <ScrollContent>
        <Intro title="How will you use Embossa?" />
        <Row align="stretch" role="radiogroup" aria-label="Role">
          <ChoiceTile
            icon="person-outline"
            title="I need a notary"
            detail="Post jobs and compare offers"
            isSelected={role.value === 'client'}
            onPress={() => role.onChange('client')}
          />
          <ChoiceTile
            icon="ribbon-outline"
            title="I am a notary"
            detail="Find paid work nearby"
            isSelected={role.value === 'notary'}
            onPress={() => role.onChange('notary')}
          />
        </Row>
        <TextField control={control} name="displayName" type="name" label="Full name" />
        <TextField
          control={control}
          name="phone"
          type="phone"
          label="Mobile number"
          hint="For sign-in codes and urgent news. No other user ever sees it."
        />
        {role.value === 'notary' && (
          <>
            <CommissionFields control={control} />
            <TextField
              control={control}
              name="baseZip"
              type="zip"
              label="Base ZIP code"
              hint="Where you usually work from."
            />
          </>
        )}
        <LegalLinks text="By creating an account you agree to the Terms and the Privacy Policy." />
      </ScrollContent>
      <DiscardGuard hasChanges={form.isDirty} />
    </Screen>
  );
}
