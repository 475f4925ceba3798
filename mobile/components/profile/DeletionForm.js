import { formatMoney } from '@embossa/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAuth } from '../../context/AuthContext.js';
import { Button } from '../common/Button.js';
import { RowGroup } from '../common/Card.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { Header } from '../common/Header.js';
import { ListRow } from '../common/ListRow.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { Screen, ScrollContent } from '../common/Screen.js';
import { PayoutSetupButton } from '../notary/PayoutSetupButton.js';

function Refusal({ error, onForfeit, onResolved }) {
  const navigation = useNavigation();
  if (error.code === 'active_job') {
    return (
      <Notice
        role="alert"
        tone="danger"
        icon="alert-circle-outline"
        title="You can't delete your account yet"
        text={error.message}
      >
        <Button
          label="Open that job"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('JobDetail', { jobId: error.jobId })}
        />
      </Notice>
    );
  }
  if (error.code !== 'payout_owed') return <ErrorNotice error={error} />;
  return (
    <Notice role="alert" tone="warning" icon="wallet-outline" text={error.message}>
      <PayoutSetupButton onReady={onResolved} />
      <Button
        label={`Give up ${formatMoney(error.owedCents)}`}
        variant="secondary"
        isCompact
        onPress={onForfeit}
      />
    </Notice>
  );
}

/** What both ways of leaving share: the consequences, the confirmation and the server's refusals. */
export function DeletionForm({ title, intro, confirmation, mutation, knownRefusal }) {
  const { user } = useAuth();
  const [pending, setPending] = useState(null);
  const refusal = knownRefusal ?? mutation.error;
  const closeSheet = () => setPending(null);
  const forfeitedAmount = pending?.forfeitedCents && formatMoney(pending.forfeitedCents);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={title}
          variant="danger"
          needsNetwork
          disabled={Boolean(knownRefusal)}
          onPress={() => setPending({})}
        />
      }
    >
      <ScrollContent>
        {intro}
        {refusal && (
          <Refusal
            error={refusal}
            onForfeit={() => setPending({ forfeitedCents: refusal.owedCents })}
            onResolved={mutation.reset}
          />
        )}
        <RowGroup>
          <ListRow
            tile="trash-outline"
            tone="danger"
            title="Removed"
            detail="Your profile, files, messages, review texts, addresses and notes."
          />
          <ListRow
            tile="close-circle-outline"
            tone="warning"
            title="Closed at once"
            detail={
              user.role === 'client'
                ? 'Your open jobs are cancelled.'
                : 'Your pending offers are withdrawn.'
            }
          />
          <ListRow
            tile="receipt-outline"
            tone="neutral"
            title="Kept without your name"
            detail="Amounts and dates, for accounting."
          />
        </RowGroup>
      </ScrollContent>
      {pending && (
        <ConfirmSheet
          {...confirmation}
          {...(forfeitedAmount && {
            text: `${confirmation.text} You give up the ${forfeitedAmount} that you're owed, and it will never be paid.`,
            confirmLabel: `Give up ${forfeitedAmount} and continue`,
          })}
          cancelLabel="Keep my account"
          isDestructive
          isLoading={mutation.isPending}
          onConfirm={() =>
            mutation.mutate({ forfeitPayouts: Boolean(forfeitedAmount) }, { onSettled: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
