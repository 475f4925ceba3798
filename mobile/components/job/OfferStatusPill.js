import { Pill } from '../common/Pill.js';

const OFFER_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function OfferStatusPill({ offer }) {
  return <Pill {...OFFER_STATUSES[offer.status]} />;
}
