import { toIsoString } from '@embossa/domain/instants.js';
import { calculateFeeCents, calculateTotalCents } from '@embossa/domain/money.js';
import { presentLocality, presentNotaryRating } from './notaries.js';

export const presentOffer = (offer, view) => ({
  id: offer.id,
  jobId: offer.jobId,
  notaryId: offer.notaryId,
  priceCents: offer.priceCents,
  travelCents: offer.travelCents,
  feeCents: calculateFeeCents(offer.priceCents),
  totalCents: calculateTotalCents(offer.priceCents),
  proposedStart: toIsoString(offer.proposedStart),
  message: offer.message,
  office: offer.office && presentLocality(offer.office),
  status: offer.status,
  declineReason: offer.declineReason,
  createdAt: toIsoString(offer.createdAt),
  notary: offer.notary && presentNotaryRating(offer.notary, view),
});
