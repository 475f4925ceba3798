import { isContactClosed } from '@embossa/domain/chat.js';
import { toIsoString } from '@embossa/domain/instants.js';
import { canViewPrivateDetails, getViewerRole, isParty } from '@embossa/domain/lifecycle.js';
import { presentDocument } from './files.js';
import { presentJobSummary } from './jobs.js';
import { presentPayment, presentPayout } from './money.js';
import { presentNotary, presentReview } from './notaries.js';
import { presentOffer } from './offers.js';
import { presentClientIdentity } from './people.js';

const presentEvent = ({ id, type, actorRole, data, note, createdAt }) => ({
  id,
  type,
  actorRole,
  data,
  note,
  createdAt: toIsoString(createdAt),
});

const presentCompletion = ({ journalEntries, notes, completedAt }) => ({
  journalEntries,
  notes,
  completedAt: toIsoString(completedAt),
});

function presentPartyDetail(job, role, view) {
  // Offer events carry competitors' prices.
  const events =
    role === 'client' ? job.events : job.events.filter(({ type }) => !type.startsWith('offer_'));
  const hasDeletedParty = Boolean(job.client.deletedAt ?? job.notary?.deletedAt);
  return {
    ...(job.notary && !job.notary.deletedAt && { notary: presentNotary(job.notary, view) }),
    office: job.offers.find(({ id }) => id === job.acceptedOfferId)?.office ?? null,
    timeline: events.map(presentEvent),
    payment: job.payment && presentPayment(job.payment),
    payout: role === 'notary' && job.payout ? presentPayout(job.payout, job) : null,
    completion: job.completion && presentCompletion(job.completion),
    review: job.review && presentReview(job.review),
    isContactClosed: isContactClosed(job, { isBlocked: job.isBlocked, hasDeletedParty }),
  };
}

const presentPrivateDetail = (job, view) => ({
  arrivalDetails: job.arrivalDetails,
  documents: job.documents.map((document) => presentDocument(document, view)),
});

export function presentJobDetail(job, view) {
  const role = getViewerRole(job, view.viewer);
  const ownOffers = job.offers.filter(({ notaryId }) => notaryId === view.viewer?.id);
  const offers = role === 'client' ? job.offers : ownOffers;
  return Object.assign(
    presentJobSummary(job, view),
    { offers: offers.map((offer) => presentOffer(offer, view)) },
    ownOffers.length > 0 && { ownOffer: presentOffer(ownOffers.at(-1), view) },
    role !== 'visitor' && { notes: job.notes },
    role === 'bidder' && { client: presentClientIdentity(job.client, view, { showsPhoto: false }) },
    isParty(role) && presentPartyDetail(job, role, view),
    canViewPrivateDetails(job, role) && presentPrivateDetail(job, view),
  );
}
