import { isParty } from '@embossa/domain/lifecycle.js';
import { RequirementPills } from '../../components/browse/ListingCard.js';
import { ClientActionBar } from '../../components/client/ClientActionBar.js';
import { ClosedOffers, PendingOffers } from '../../components/client/OfferList.js';
import { Header } from '../../components/common/Header.js';
import { Row } from '../../components/common/Layout.js';
import { Screen, ScrollContent } from '../../components/common/Screen.js';
import { JobDocuments } from '../../components/files/JobDocuments.js';
import { useJobActionSheets } from '../../components/job/actions/useJobActionSheets.js';
import { JobFacts } from '../../components/job/JobFacts.js';
import { JobHero } from '../../components/job/JobHero.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { JobMenu } from '../../components/job/JobMenu.js';
import { JobPrompts } from '../../components/job/JobPrompts.js';
import { LocationCard } from '../../components/job/LocationCard.js';
import { MoneyCard } from '../../components/job/MoneyCard.js';
import { OtherPartyCard } from '../../components/job/OtherPartyCard.js';
import { ReadyChecklist } from '../../components/job/ReadyChecklist.js';
import { Timeline } from '../../components/job/Timeline.js';
import { VisitorActionBar } from '../../components/job/VisitorActionBar.js';
import { NotaryActionBar } from '../../components/notary/NotaryActionBar.js';
import { OfferButton, OwnOfferCard } from '../../components/notary/OwnOffer.js';
import { ClientReviewCard } from '../../components/profile/Reviews.js';
import { useJobReadReceipt } from '../../hooks/notifications.js';

const ACTION_BARS = {
  client: ClientActionBar,
  notary: NotaryActionBar,
  bidder: OfferButton,
  visitor: VisitorActionBar,
};

function PartySections({ job, now, onAction }) {
  const isClient = job.viewerRole === 'client';
  const moneyCard = job.acceptedOfferId && <MoneyCard job={job} now={now} />;
  return (
    <>
      <JobPrompts job={job} now={now} onAction={onAction} />
      <Timeline job={job} now={now} />
      {job.status === 'open' && <PendingOffers job={job} now={now} />}
      {job.acceptedOfferId && <OtherPartyCard job={job} />}
      {job.review && (
        <ClientReviewCard
          review={job.review}
          title={isClient ? 'Your review' : 'Their review'}
          canReport={!isClient}
        />
      )}
      {job.endedAt && moneyCard}
      {!isClient && <LocationCard job={job} />}
      {job.status === 'scheduled' && <ReadyChecklist job={job} />}
      {job.documents && <JobDocuments job={job} now={now} />}
      {isClient && <LocationCard job={job} />}
      {!job.endedAt && moneyCard}
      <JobFacts job={job} now={now} />
      {isClient && <ClosedOffers job={job} />}
    </>
  );
}

function ListingSections({ job, now }) {
  return (
    <>
      <Row gap="xs" wrap>
        <RequirementPills job={job} />
      </Row>
      {job.ownOffer && <OwnOfferCard job={job} now={now} />}
      <JobFacts job={job} now={now} />
      <LocationCard job={job} />
    </>
  );
}

function JobDetail({ job, now }) {
  const { openAction, actionSheet } = useJobActionSheets([job], now);
  useJobReadReceipt(job.id);
  const sharedProps = { job, now, onAction: (action) => openAction(action, job.id) };
  const Sections = isParty(job.viewerRole) ? PartySections : ListingSections;
  const ActionBar = ACTION_BARS[job.viewerRole];
  const hasActions = isParty(job.viewerRole) || job.status === 'open';

  return (
    <Screen
      header={<Header title="Job" right={<JobMenu {...sharedProps} />} />}
      footer={hasActions && <ActionBar {...sharedProps} />}
      offlineConsequence="Offers, payments, uploads and changes need a connection."
    >
      <ScrollContent>
        <JobHero job={job} now={now} />
        <Sections {...sharedProps} />
      </ScrollContent>
      {actionSheet}
    </Screen>
  );
}

export function JobDetailScreen({ route }) {
  return <JobLoader title="Job" jobId={route.params.jobId} Content={JobDetail} />;
}
