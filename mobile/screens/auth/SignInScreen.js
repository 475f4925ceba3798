import { useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep.js';
import { RecipientStep, useRecipientForm } from '../../components/auth/RecipientStep.js';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { Button } from '../../components/common/Button.js';
import { RowGroup } from '../../components/common/Card.js';
import { Intro } from '../../components/common/Intro.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { TextButton } from '../../components/common/TextButton.js';
import { useAuthentication } from '../../hooks/auth.js';
import { showErrorToast } from '../../utils/toasts.js';

const HEADLINES = {
  PostJob: 'Sign in to post a job',
  MakeOffer: 'Sign in to make an offer',
  JobDetail: 'Sign in to continue',
};

export function SignInScreen({ navigation, route }) {
  const { isSessionEnded, ...destination } = route.params ?? {};
  const { signIn } = useAuthentication(destination);
  const [channel, setChannel] = useState('phone');
  const [recipient, setRecipient] = useState(null);
  const [unresolved, setUnresolved] = useState(null);
  const form = useRecipientForm(channel, setRecipient);
  const createAccount = () =>
    navigation.replace('CreateAccount', { ...destination, phone: recipient?.phone });

  async function submitCode(credentials) {
    try {
      await signIn(credentials);
    } catch (error) {
      if (!['choose_role', 'no_account'].includes(error.code)) throw error;
      setUnresolved({ error, credentials });
    }
  }

  function leaveCodeStep() {
    setRecipient(null);
    setUnresolved(null);
  }

  if (recipient) {
    const chooseRole = (role) => signIn({ ...unresolved.credentials, role }).catch(showErrorToast);
    return (
      <CodeStep title="Sign in" recipient={recipient} onSubmit={submitCode} onBack={leaveCodeStep}>
        {unresolved?.error.code === 'no_account' && (
          <Notice
            role="alert"
            tone="warning"
            icon="person-add-outline"
            title={unresolved.error.message}
          >
            <Button label="Create account" isCompact onPress={createAccount} />
          </Notice>
        )}
        {unresolved?.error.code === 'choose_role' && (
          <ActionSheet
            title="Which account?"
            onClose={() => setUnresolved(null)}
            actions={[
              {
                tile: 'person-outline',
                title: 'Client account',
                detail: 'Post and track jobs',
                onPress: () => chooseRole('client'),
              },
              {
                tile: 'ribbon-outline',
                title: 'Notary account',
                detail: 'Find work and make offers',
                onPress: () => chooseRole('notary'),
              },
            ]}
          />
        )}
      </CodeStep>
    );
  }

  const isPhone = channel === 'phone';
  const intro = (
    <Intro
      icon="log-in-outline"
      title={
        isSessionEnded ? 'You were signed out' : (HEADLINES[destination.next] ?? 'Welcome back')
      }
      text={`We'll ${isPhone ? 'text' : 'email'} you a code. There's no password to remember.`}
    />
  );
  return (
    <RecipientStep title="Sign in" intro={intro} channel={channel} form={form}>
      <TextButton
        label={isPhone ? 'Use email instead' : 'Use my phone number instead'}
        justify="flex-start"
        onPress={() => setChannel(isPhone ? 'email' : 'phone')}
      />
      <RowGroup>
        <ListRow
          tile="person-add-outline"
          title="Create account"
          detail="New to Embossa? It takes a minute."
          onPress={createAccount}
        />
      </RowGroup>
    </RecipientStep>
  );
}
