import { COMMISSION_EXPIRED_MESSAGE, isCommissionExpired } from '@embossa/domain/commission.js';
import { addMinutes, getLatest, isBefore, roundUpToMinutes } from '@embossa/domain/instants.js';
import { buildTermsKey } from '@embossa/domain/jobEdits.js';
import { offerFormSchema } from '@embossa/domain/schemas/offers.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { ListingSummary, RequirementPills } from '../../components/browse/ListingCard.js';
import { Card } from '../../components/common/Card.js';
import { FormScreen } from '../../components/common/FormScreen.js';
import { Row } from '../../components/common/Layout.js';
import { MessageScreen } from '../../components/common/MessageScreen.js';
import { Text } from '../../components/common/Text.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { OfferFields } from '../../components/notary/OfferFields.js';
import { DeletionPendingScreen } from '../../components/profile/DeletionPendingScreen.js';
import { useAuth } from '../../context/AuthContext.js';
import { useMakeOffer } from '../../hooks/offers.js';
import { useRegisterPush } from '../../hooks/push.js';
import { useNow } from '../../hooks/useNow.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { showToast } from '../../utils/toasts.js';

const TITLE = 'Make Offer';
const SUGGESTED_LEAD_MINUTES = 30;

function suggestStart({ windowStart, windowEnd }, now) {
  const start = getLatest(
    windowStart,
    roundUpToMinutes(addMinutes(now, SUGGESTED_LEAD_MINUTES), 15),
  );
  return isBefore(windowEnd, start) ? windowEnd : start.toISOString();
}

function OfferForm({ job, now }) {
  const makeOffer = useMakeOffer(job.id);
  const registerPush = useRegisterPush();
  const form = useValidatedForm({
    schema: offerFormSchema,
    defaultValues: {
      priceCents: '',
      travelCents: '',
      proposedStart: suggestStart(job, now),
      message: '',
      officeAddress: '',
      confirmsAuthority: false,
    },
    async onSubmit(offer) {
      await makeOffer.mutateAsync({ ...offer, termsKey: buildTermsKey(job) });
      showToast({
        title: 'Offer sent',
        text: `We'll tell you when ${job.client.displayName} answers.`,
        icon: 'pricetag-outline',
      });
      registerPush();
    },
  });

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel="Send offer"
      returnTab="NearbyJobs"
      isSaved={job.ownOffer?.status === 'pending'}
      offlineConsequence="Offers need a connection."
    >
      <Card>
        <ListingSummary job={job} />
        <Row gap="xs" wrap>
          <RequirementPills job={job} />
        </Row>
        {job.notes && <Text variant="secondary">“{job.notes}”</Text>}
      </Card>
      <OfferFields control={form.control} job={job} now={now} />
    </FormScreen>
  );
}

export function MakeOfferScreen({ navigation, route }) {
  const { user } = useAuth();
  const now = useNow();
  if (user.deletionRequestedAt) return <DeletionPendingScreen screenTitle={TITLE} />;
  if (isCommissionExpired(user, now)) {
    return (
      <MessageScreen
        screenTitle={TITLE}
        icon="ribbon-outline"
        tone="danger"
        title={COMMISSION_EXPIRED_MESSAGE}
        text={`The one on your profile ended on ${formatDate(user.commissionExpiry)}.`}
        action={{ label: 'Update commission', onPress: () => navigation.navigate('Commission') }}
      />
    );
  }
  return <JobLoader title={TITLE} jobId={route.params.jobId} Content={OfferForm} />;
}
