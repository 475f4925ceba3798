import { formatMoney, formatMoneyShort } from '@embossa/domain/money.js';
import { formatCount, getFirstName } from '@embossa/domain/text.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { listHighlights, OFFER_ORDERS, sortOffers } from '../../utils/offerRanking.js';
import { Card, SectionHeading } from '../common/Card.js';
import { ConfirmSheet } from '../common/ConfirmSheet.js';
import { Notice } from '../common/Notice.js';
import { PersonRow } from '../common/PersonRow.js';
import { SelectSheet } from '../common/SelectSheet.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { OfferStatusPill } from '../job/OfferStatusPill.js';
import { OfferCard } from './OfferCard.js';

function AcceptSheet({ job, offer, onClose }) {
  const navigation = useNavigation();
  function openPayment() {
    onClose();
    navigation.navigate('Payment', { jobId: job.id, offerId: offer.id });
  }

  const terms = `${formatDateTime(offer.proposedStart, job.timeZone)}, for ${formatMoney(offer.totalCents)} with the fee.`;
  return (
    <ConfirmSheet
      title={`Accept ${getFirstName(offer.notary.displayName)}'s offer?`}
      text={
        job.offerCount > 1 ? `${terms} Once you've paid, the other offers are declined.` : terms
      }
      confirmLabel="Continue to payment"
      onConfirm={openPayment}
      onClose={onClose}
    />
  );
}

export function PendingOffers({ job, now }) {
  const [orderValue, setOrderValue] = useState(OFFER_ORDERS[0].value);
  const [selectedId, setSelectedId] = useState(null);
  const orderSheet = useDisclosure();
  const order = OFFER_ORDERS.find(({ value }) => value === orderValue);
  const offers = job.offers.filter(({ status }) => status === 'pending');
  const selectedOffer = offers.find(({ id }) => id === selectedId);
  if (offers.length === 0)
    return (
      <Notice
        tone="primary"
        icon="pricetags-outline"
        title="Offers will appear here"
        text="You can leave this screen. We'll tell you when one comes in."
      />
    );

  return (
    <>
      <SectionHeading
        title={formatCount(offers.length, 'offer')}
        accessory={
          offers.length > 1 && (
            <TextButton
              variant="label"
              label={order.label}
              aria-label={`Sort offers: ${order.label}`}
              trailingIcon="chevron-down"
              onPress={orderSheet.open}
            />
          )
        }
      />
      {sortOffers(offers, order).map((offer) => (
        <OfferCard
          key={offer.id}
          job={job}
          offer={offer}
          highlights={listHighlights(offer, offers)}
          now={now}
          onAccept={() => setSelectedId(offer.id)}
        />
      ))}
      {orderSheet.isOpen && (
        <SelectSheet
          title="Sort offers"
          options={OFFER_ORDERS}
          value={orderValue}
          onChange={setOrderValue}
          onClose={orderSheet.close}
        />
      )}
      {selectedOffer && (
        <AcceptSheet job={job} offer={selectedOffer} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function ClosedOffers({ job }) {
  const offers = job.offers.filter(({ status }) => status === 'declined' || status === 'withdrawn');
  if (offers.length === 0) return null;
  return (
    <Card title="Other offers" testID="Other offers">
      {offers.map((offer) => (
        <PersonRow
          key={offer.id}
          person={offer.notary}
          trailing={<OfferStatusPill offer={offer} />}
        >
          <Text variant="secondary">{formatMoneyShort(offer.priceCents)}</Text>
        </PersonRow>
      ))}
    </Card>
  );
}
