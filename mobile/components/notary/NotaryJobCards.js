import { formatMoney } from '@embossa/domain/money.js';
import { formatLocality } from '@embossa/domain/text.js';
import { formatZonedTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { describeJobStatus } from '../../utils/jobStatusText.js';
import { formatJobTime, splitAddress } from '../../utils/labels.js';
import { Card } from '../common/Card.js';
import { IconText } from '../common/IconText.js';
import { Column } from '../common/Layout.js';
import { StatusPill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { JobHeading } from '../job/JobHeading.js';
import { OfferStatusPill } from '../job/OfferStatusPill.js';
import { NotaryActionBar } from './NotaryActionBar.js';
import { OfferButton, OwnOfferTerms } from './OwnOffer.js';

function JobCard({ job, buttons, children }) {
  const navigation = useNavigation();
  return (
    <Card testID={job.documentType}>
      <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
        <Column gap="sm">{children}</Column>
      </Touchable>
      {buttons}
    </Card>
  );
}

export const describeHeldPayment = (job) =>
  job.isPaymentDue
    ? 'Waiting for the client to pay again'
    : `Payment held · you earn ${formatMoney(job.priceCents)}`;

export function AgendaCard({ job, now, onAction }) {
  const [clockTime, ...zoneParts] = formatZonedTime(job.appointmentAt, job.timeZone).split(' ');
  const { headline, needsAction } = describeJobStatus(job, now);
  const time = (
    <Column>
      <Text variant="figure">{clockTime}</Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {zoneParts.join(' ')}
      </Text>
    </Column>
  );
  return (
    <JobCard
      job={job}
      buttons={<NotaryActionBar job={job} now={now} isCompact onAction={onAction} />}
    >
      <JobHeading
        job={job}
        leading={time}
        detail={
          job.mode === 'mobile'
            ? `${splitAddress(job.address).street}, ${job.city}`
            : `At your office with ${job.client.displayName}`
        }
        accessory={<StatusPill status={job.status} />}
      />
      <IconText icon="lock-closed-outline">{describeHeldPayment(job)}</IconText>
      {needsAction && (
        <Text variant="label" tone="primary">
          {headline}
        </Text>
      )}
    </JobCard>
  );
}

export function OfferedJobCard({ job, now, onAction }) {
  return (
    <JobCard job={job} buttons={<OfferButton job={job} now={now} isCompact onAction={onAction} />}>
      <JobHeading
        job={job}
        detail={formatLocality(job)}
        accessory={<OfferStatusPill offer={job.ownOffer} />}
      />
      <OwnOfferTerms job={job} now={now} />
    </JobCard>
  );
}

export function HistoryCard({ job, now }) {
  const { headline, detail } = describeJobStatus(job, now);
  return (
    <JobCard job={job}>
      <JobHeading
        job={job}
        detail={formatJobTime(job, now)}
        accessory={<StatusPill status={job.status} />}
      />
      <IconText icon={job.status === 'completed' ? 'wallet-outline' : 'close-circle-outline'}>
        {detail ?? headline}
      </IconText>
    </JobCard>
  );
}
