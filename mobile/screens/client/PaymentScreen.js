import { formatMoney } from '@embossa/domain/money.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Header } from '../../components/common/Header.js';
import { Column, Divider } from '../../components/common/Layout.js';
import { ListRow } from '../../components/common/ListRow.js';
import { ErrorNotice, Notice } from '../../components/common/Notice.js';
import { PersonRow } from '../../components/common/PersonRow.js';
import { ProviderSheet } from '../../components/common/ProviderSheet.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { ValueRow } from '../../components/common/ValueRow.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { CancellationTerms } from '../../components/job/MoneyCard.js';
import { PriceBreakdown } from '../../components/job/PriceBreakdown.js';
import { useShowSuccess } from '../../context/SuccessContext.js';
import { useCheckout } from '../../hooks/useCheckout.js';
import { joinDetails } from '../../utils/labels.js';

const OUTCOME_NOTICES = {
  refused: {
    tone: 'danger',
    icon: 'card-outline',
    title: 'Your card was refused',
    text: 'Nothing was charged. Try again, or use another card.',
  },
  unfinished: {
    tone: 'warning',
    icon: 'pause-circle-outline',
    title: "The payment wasn't finished",
    text: 'Nothing was charged. You can pay whenever you like.',
  },
  unknown: {
    tone: 'warning',
    icon: 'time-outline',
    title: "We haven't heard from your bank yet",
    text: "We keep checking, even if you close the app. Paying again is safe: you're never charged twice.",
  },
  unavailable: {
    tone: 'danger',
    icon: 'close-circle-outline',
    title: 'This offer is no longer available',
    text: 'Nothing was charged, and any hold is released.',
  },
};

const findOffer = (job, offerId) => job.offers.find(({ id }) => id === offerId);

function PaymentTerms({ job, offer, now }) {
  const isSigned = job.status === 'completed';
  return (
    <Card>
      <Text variant="eyebrow">How it works</Text>
      <Column gap="xs">
        <ListRow
          tile="lock-closed-outline"
          tone="success"
          title={isSigned ? 'Charged today' : 'Held today'}
          detail={
            isSigned
              ? 'The signing is already complete.'
              : 'The total is charged when the signing is complete.'
          }
        />
        {!job.endedAt && <CancellationTerms job={job} offer={offer} now={now} />}
        <ListRow
          tile="eye-off-outline"
          tone="success"
          title="Your card stays private"
          detail="The notary never sees it."
        />
      </Column>
    </Card>
  );
}

function Checkout({ job, now, offerId }) {
  const navigation = useNavigation();
  const showSuccess = useShowSuccess();
  const offer = findOffer(job, offerId);
  const checkout = useCheckout(offer);
  const total = formatMoney(offer.totalCents);
  const isAccepted = offer.status === 'accepted' && job.status !== 'cancelled';
  const isAvailable = isAccepted || offer.status === 'pending';
  // Only the job that the server returns proves a payment, however the card sheet ended.
  const isPaid = isAccepted && !job.isPaymentDue;
  const notice = OUTCOME_NOTICES[isAvailable ? checkout.outcome : 'unavailable'];
  const returnToJob = () => navigation.popTo('JobDetail', { jobId: job.id });

  const finishCheckout = useEffectEvent(() => {
    showSuccess(
      job.status === 'scheduled'
        ? { title: "You're booked", text: `${total} is held until the signing is done.` }
        : { title: 'Payment received', text: 'Thank you.' },
    );
    returnToJob();
  });
  useEffect(() => {
    if (isPaid) finishCheckout();
  }, [isPaid]);

  const footer = (
    <>
      {notice && <Notice role="alert" {...notice} />}
      {isAvailable && <ErrorNotice error={checkout.error} />}
      {isAvailable ? (
        <Button
          label={`Pay ${total}`}
          icon="card-outline"
          needsNetwork
          isLoading={checkout.isStarting || checkout.outcome === 'checking'}
          onPress={checkout.startPayment}
        />
      ) : (
        <Button label="Back to the job" onPress={returnToJob} />
      )}
    </>
  );
  return (
    <Screen
      header={<Header title="Payment" />}
      footer={footer}
      offlineConsequence="Paying needs a connection."
    >
      <ScrollContent>
        <Card>
          <PersonRow person={offer.notary}>
            <Text variant="secondary">
              {joinDetails(
                job.documentType,
                formatDateTime(job.appointmentAt ?? offer.proposedStart, job.timeZone, now),
              )}
            </Text>
          </PersonRow>
        </Card>
        <Card testID="Amount">
          <PriceBreakdown offer={offer} />
          <Divider />
          <ValueRow isTotal label="Total" value={total} />
        </Card>
        <PaymentTerms job={job} offer={offer} now={now} />
      </ScrollContent>
      {checkout.sheet && !isPaid && (
        <ProviderSheet
          title="Card details"
          url={checkout.sheet.sheetUrl}
          returnUrl={checkout.sheet.returnUrl}
          onClose={checkout.closeSheet}
        />
      )}
    </Screen>
  );
}

export function PaymentScreen({ route }) {
  const { jobId, offerId } = route.params;
  return (
    <JobLoader
      title="Payment"
      jobId={jobId}
      isApplicable={(job) => findOffer(job, offerId)}
      Content={Checkout}
      offerId={offerId}
    />
  );
}
