import {
  canViewPrivateDetails,
  getEffectiveStatus,
  getViewerRole,
  isParty,
} from '@embossa/domain/lifecycle.js';
import { presentOffer } from './offers.js';
import { presentClientIdentity, presentNotaryIdentity } from './people.js';

/** What anyone who can see the job gets, plus a notary's own offer. */
export const presentListing = (job, view) => ({
  id: job.id,
  viewerRole: getViewerRole(job, view.viewer),
  status: getEffectiveStatus(job, view.now),
  documentType: job.documentType,
  mode: job.mode,
  city: job.city,
  state: job.state,
  zip: job.zip,
  lat: job.lat,
  lng: job.lng,
  timeZone: job.timeZone,
  windowStart: job.windowStart,
  windowEnd: job.windowEnd,
  signerCount: job.signerCount,
  witnessCount: job.witnessCount,
  language: job.language,
  budgetCents: job.budgetCents,
  offerCount: job.offerCount,
  createdAt: job.createdAt,
  ownOffer: job.ownOffer ? presentOffer(job.ownOffer, view) : undefined,
});

const presentBooking = (job, view) => ({
  clientId: job.clientId,
  client: presentClientIdentity(job.client, view, { showsPhoto: true }),
  notary: job.notary && presentNotaryIdentity(job.notary, view),
  acceptedOfferId: job.acceptedOfferId,
  priceCents: job.priceCents,
  appointmentAt: job.appointmentAt,
  estimatedArrivalAt: job.estimatedArrivalAt,
  proposedAppointmentAt: job.proposedAppointmentAt,
  proposedBy: job.proposedBy,
  isPaymentDue: job.isPaymentDue,
  isReviewed: job.isReviewed,
  escalatedAt: job.escalatedAt,
  endedAt: job.endedAt,
  cancelReason: job.cancelReason,
  disputeStatus: job.disputeStatus,
});

const presentOfferProgress = (job) => ({
  notifiedNotaryCount: job.notifiedNotaryCount,
  lowestOfferCents: job.lowestOfferCents,
  // The reminder sweep clears nextReminderAt once half the time to the window has gone.
  isOverdueForOffers: job.status === 'open' && job.offerCount === 0 && job.nextReminderAt === null,
});

/** A row of the viewer's own job list. */
export function presentJobSummary(job, view) {
  const role = getViewerRole(job, view.viewer);
  // On Node 20, spreading objects this large is several times slower than Object.assign.
  return Object.assign(
    presentListing(job, view),
    isParty(role) && presentBooking(job, view),
    role === 'client' && presentOfferProgress(job),
    canViewPrivateDetails(job, role) && { address: job.address },
  );
}
