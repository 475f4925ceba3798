import { DEFAULT_LANGUAGE, MODE_LABELS } from '@embossa/domain/catalog.js';
import { formatMoneyShort } from '@embossa/domain/money.js';
import { formatCount, formatLocality } from '@embossa/domain/text.js';
import { formatWindow } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useAuth } from '../../context/AuthContext.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenAfterSignIn } from '../../hooks/useOpenAfterSignIn.js';
import { formatWitnessCount } from '../../utils/labels.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { IconText } from '../common/IconText.js';
import { Column, Divider, Row, SpreadRow } from '../common/Layout.js';
import { DistancePill, Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { JobHeading } from '../job/JobHeading.js';

export function ListingSummary({ job, origin }) {
  const now = useNow();
  return (
    <Column gap="sm">
      <JobHeading
        job={job}
        detail={formatLocality(job)}
        accessory={<DistancePill from={origin} to={job} />}
      />
      <SpreadRow>
        <IconText icon="calendar-outline">{formatWindow(job, now)}</IconText>
        {Boolean(job.budgetCents) && (
          <Text variant="strong" tone="success">
            Budget {formatMoneyShort(job.budgetCents)}
          </Text>
        )}
      </SpreadRow>
    </Column>
  );
}

export function RequirementPills({ job }) {
  const { user } = useAuth();
  const isNotary = user?.role === 'notary';
  return (
    <>
      <Pill
        label={isNotary && job.mode === 'in_person' ? 'At your office' : MODE_LABELS[job.mode]}
      />
      {job.signerCount > 1 && <Pill label={formatCount(job.signerCount, 'signer')} />}
      {job.witnessCount > 0 && <Pill label={formatWitnessCount(job.witnessCount)} />}
      {job.language !== DEFAULT_LANGUAGE && <Pill label={job.language} />}
      {isNotary && job.state !== user.commissionState && (
        <Pill label="Out of state" tone="danger" />
      )}
    </>
  );
}

function OfferPill({ job: { ownOffer, offerCount, viewerRole } }) {
  if (viewerRole === 'client') return <Pill label="Your job" tone="primary" />;
  if (ownOffer)
    return <Pill label={`You offered ${formatMoneyShort(ownOffer.priceCents)}`} tone="success" />;
  return offerCount > 0 ? (
    <Pill label={formatCount(offerCount, 'offer')} />
  ) : (
    <Pill label="No offers yet" tone="warning" />
  );
}

/** An open job. `origin` is the point that its distance is measured from. */
export function ListingCard({ job, origin }) {
  const navigation = useNavigation();
  const openAfterSignIn = useOpenAfterSignIn();
  const { user } = useAuth();
  return (
    <Card testID={`${job.documentType} in ${job.zip}`}>
      <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}>
        <ListingSummary job={job} origin={origin} />
      </Touchable>
      <Divider />
      <Row>
        <Row fill gap="xs" wrap>
          <RequirementPills job={job} />
          <OfferPill job={job} />
        </Row>
        {user?.role !== 'client' && !job.ownOffer && (
          <Button
            label="Make offer"
            variant="soft"
            isCompact
            needsNetwork
            onPress={() => openAfterSignIn('MakeOffer', { jobId: job.id })}
          />
        )}
      </Row>
    </Card>
  );
}
