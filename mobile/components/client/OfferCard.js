import { formatDistance } from '@embossa/domain/distance.js';
import { formatMoney, formatMoneyShort } from '@embossa/domain/money.js';
import { STATE_NAMES } from '@embossa/domain/states.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { IconText } from '../common/IconText.js';
import { Column, Row, SpreadRow } from '../common/Layout.js';
import { Notice } from '../common/Notice.js';
import { PersonRow } from '../common/PersonRow.js';
import { Pill } from '../common/Pill.js';
import { RatingSummary } from '../common/Rating.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { OfferStatusPill } from '../job/OfferStatusPill.js';

export function OfferCard({ job, offer, highlights, now, onAccept }) {
  const navigation = useNavigation();
  const { notary, office, proposedStart } = offer;
  return (
    <Card testID={`Offer from ${notary.displayName}`}>
      <Touchable onPress={() => navigation.navigate('NotaryProfile', { notaryId: notary.id })}>
        <PersonRow
          person={notary}
          accessory={<Text variant="figure">{formatMoneyShort(offer.priceCents)}</Text>}
        >
          <SpreadRow>
            <RatingSummary notary={notary} detail={`${notary.commissionState} notary`} />
            <Text variant="caption">{formatMoney(offer.totalCents)} with fee</Text>
          </SpreadRow>
        </PersonRow>
      </Touchable>
      {Boolean(offer.message) && <Text variant="secondary">{offer.message}</Text>}
      <Column gap="xs">
        <IconText icon="time-outline">
          <Text variant="label">{formatDateTime(proposedStart, job.timeZone, now)}</Text>
        </IconText>
        {offer.travelCents > 0 && (
          <IconText icon="car-outline">
            Includes {formatMoney(offer.travelCents)} for travel
          </IconText>
        )}
        {office && (
          <IconText icon="business-outline">
            Office in {office.city} {office.zip} · {formatDistance(job, office)} away
          </IconText>
        )}
      </Column>
      {notary.commissionState !== job.state && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          text={`Commissioned in ${STATE_NAMES[notary.commissionState]}, and this signing is in ${STATE_NAMES[job.state]}. The notary says they may act there.`}
        />
      )}
      <Row>
        <Row fill gap="xs" wrap>
          <OfferStatusPill offer={offer} />
          {highlights.map((label) => (
            <Pill key={label} label={label} tone="success" />
          ))}
        </Row>
        <Button label="Accept" isCompact needsNetwork onPress={onAccept} />
      </Row>
    </Card>
  );
}
