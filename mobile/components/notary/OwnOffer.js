import { DECLINE_REASON_LABELS } from '@embossa/domain/catalog.js';
import { formatMoney } from '@embossa/domain/money.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { canViewerAct } from '../../utils/jobStatusText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { ValueRow } from '../common/ValueRow.js';
import { OfferStatusPill } from '../job/OfferStatusPill.js';

/** The button of a notary who hasn't been accepted. There is none once the job is no longer Open. */
export function OfferButton({ job, now, isCompact, onAction }) {
  const navigation = useNavigation();
  if (!canViewerAct(job, 'makeOffer', now)) return null;
  if (job.ownOffer?.status === 'pending')
    return (
      <Button
        label="Withdraw offer"
        variant="secondary"
        isCompact={isCompact}
        needsNetwork
        onPress={() => onAction('withdrawOffer')}
      />
    );
  return (
    <Button
      label={job.ownOffer ? 'Offer again' : 'Make offer'}
      isCompact={isCompact}
      needsNetwork
      onPress={() => navigation.navigate('MakeOffer', { jobId: job.id })}
    />
  );
}

export function OwnOfferTerms({ job: { ownOffer: offer, timeZone }, now }) {
  return (
    <>
      <ValueRow
        label={formatDateTime(offer.proposedStart, timeZone, now)}
        detail={offer.travelCents && `Includes ${formatMoney(offer.travelCents)} for travel`}
        value={formatMoney(offer.priceCents)}
      />
      {offer.declineReason && (
        <Text variant="secondary">{DECLINE_REASON_LABELS[offer.declineReason]}</Text>
      )}
    </>
  );
}

export function OwnOfferCard({ job, now }) {
  return (
    <Card title="Your offer" accessory={<OfferStatusPill offer={job.ownOffer} />}>
      <OwnOfferTerms job={job} now={now} />
      {Boolean(job.ownOffer.message) && <Text variant="secondary">“{job.ownOffer.message}”</Text>}
    </Card>
  );
}
