import { isCommissionExpired, isExpired } from '@embossa/domain/commission.js';
import { toIsoString } from '@embossa/domain/instants.js';
import { findZip } from '../services/geocoding/zipTable.js';
import { getClientName, presentNotaryIdentity } from './people.js';

/** A location without its street. */
export const presentLocality = ({ city, state, zip, lat, lng }) => ({ city, state, zip, lat, lng });

export const presentNotaryRating = (notary, view) =>
  Object.assign(presentNotaryIdentity(notary, view), {
    ratingAvg: notary.ratingAvg,
    ratingCount: notary.ratingCount,
    commissionState: notary.commissionState,
  });

function listCredentialsOnFile({ credentials, timeZone }, now) {
  const current = credentials.filter(
    ({ kind, expiry }) => kind !== 'other' && !isExpired(expiry, timeZone, now),
  );
  return [...new Set(current.map(({ kind }) => kind))].sort();
}

export const presentNotary = (notary, view) => ({
  ...presentNotaryRating(notary, view),
  ...presentLocality(findZip(notary.baseZip)),
  serviceRadiusMiles: notary.serviceRadiusMiles,
  completedCount: notary.completedCount,
  languages: notary.languages,
  office: notary.office && presentLocality(notary.office),
  isCommissionExpired: isCommissionExpired(notary, view.now),
  credentialsOnFile: listCredentialsOnFile(notary, view.now),
});

export const presentNotaryProfile = (notary, view) => ({
  ...presentNotary(notary, view),
  bio: notary.bio,
  commissionNumber: notary.commissionNumber,
  commissionExpiry: notary.commissionExpiry,
  starCounts: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...notary.starCounts },
  createdAt: notary.createdAt,
});

export const presentReview = (review) => ({
  id: review.id,
  jobId: review.jobId,
  notaryId: review.notaryId,
  stars: review.stars,
  comment: review.comment,
  createdAt: toIsoString(review.createdAt),
});

/** Shows the document category, because the text typed under Other is private once a job is booked. */
export const presentPublicReview = (review, { viewer }) => ({
  id: review.id,
  stars: review.stars,
  comment: review.comment,
  createdAt: review.createdAt,
  clientName: getClientName(review.client),
  documentType: review.job.documentCategory,
  isOwn: review.clientId === viewer?.id,
});
