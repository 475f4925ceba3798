import { formatPhone } from '@embossa/domain/phone.js';
import { useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep.js';
import { RecipientStep, useRecipientForm } from '../../components/auth/RecipientStep.js';
import { Intro } from '../../components/common/Intro.js';
import { ErrorNotice } from '../../components/common/Notice.js';
import { TextButton } from '../../components/common/TextButton.js';
import { useAuth } from '../../context/AuthContext.js';
import { useChangeContact, useRemoveEmail, useUpdateAccount } from '../../hooks/account.js';
import { showToast } from '../../utils/toasts.js';

function describeChannel(channel, { phone, email }) {
  if (channel === 'phone')
    return {
      icon: 'call-outline',
      title: 'Your new number',
      text: `It replaces ${formatPhone(phone)} once you enter the code we text to it.`,
    };
  if (email)
    return {
      icon: 'mail-outline',
      title: 'Your new address',
      text: `It replaces ${email} once you enter the code we send to it.`,
    };
  return {
    icon: 'mail-outline',
    title: 'Add an email address',
    text: 'Use it to sign in and to get alerts. No other user ever sees it.',
  };
}

export function ChangeContactScreen({ navigation, route }) {
  const { channel, isForAlerts } = route.params;
  const { user } = useAuth();
  const changeContact = useChangeContact();
  const updateAccount = useUpdateAccount();
  const removeEmail = useRemoveEmail();
  const [recipient, setRecipient] = useState(null);
  const form = useRecipientForm(channel, setRecipient);
  const title = channel === 'phone' ? 'Phone' : 'Email';

  function finishChange(outcome) {
    navigation.goBack();
    showToast({ title: `${title} ${outcome}` });
  }

  async function submitCode(contact) {
    await changeContact.mutateAsync(contact);
    if (isForAlerts) await updateAccount.mutateAsync({ alertChannel: 'email' });
    finishChange('saved');
  }

  if (recipient)
    return (
      <CodeStep
        title={title}
        recipient={recipient}
        onSubmit={submitCode}
        onBack={() => setRecipient(null)}
      />
    );
  return (
    <RecipientStep
      title={title}
      intro={<Intro {...describeChannel(channel, user)} />}
      channel={channel}
      form={form}
    >
      {channel === 'email' && user.email && (
        <TextButton
          label="Remove my email address"
          tone="danger"
          justify="flex-start"
          onPress={() =>
            removeEmail.mutate(undefined, { onSuccess: () => finishChange('removed') })
          }
        />
      )}
      <ErrorNotice error={removeEmail.error} />
    </RecipientStep>
  );
}
