import { hasPassed } from '@embossa/domain/instants.js';
import { getEffectiveStatus, getViewerRole, isParty } from '@embossa/domain/lifecycle.js';
import { NotFoundError } from '../../errors.js';
import { NOTARY_COLUMNS } from '../notaries/directory.js';
import { OFFER_COLUMNS, selectPerson, SUMMARY_COLUMNS } from './columns.js';
import { applyExpiry } from './expiry.js';

const FIND_DETAIL = {
  name: 'find-job-detail',
  text: `
    SELECT ${SUMMARY_COLUMNS}, j.notes, j."arrivalDetails",
      ${selectPerson('j."clientId"')} AS client,
      (SELECT to_json(notary) FROM (
         SELECT ${NOTARY_COLUMNS}, u."deletedAt"
         FROM users u LEFT JOIN notary_profiles p ON p."userId" = u.id WHERE u.id = j."notaryId") notary) AS notary,
      (SELECT coalesce(json_agg(offer ORDER BY offer."createdAt", offer.status IN ('pending', 'accepted')), '[]') FROM (
         SELECT ${OFFER_COLUMNS}, json_build_object(
           'id', u.id, 'displayName', u."displayName", 'photoPath', u."photoPath", 'deletedAt', u."deletedAt",
           'ratingAvg', p."ratingAvg", 'ratingCount', p."ratingCount", 'commissionState', p."commissionState") AS notary
         FROM offers o JOIN users u ON u.id = o."notaryId" LEFT JOIN notary_profiles p ON p."userId" = u.id
         WHERE o."jobId" = j.id) offer) AS offers,
      (SELECT json_agg(e ORDER BY e.id) FROM job_events e WHERE e."jobId" = j.id) AS events,
      (SELECT to_json(p) FROM payments p WHERE p."jobId" = j.id
       ORDER BY p.status = 'failed', p."createdAt" DESC LIMIT 1) AS payment,
      (SELECT to_json(p) FROM payouts p WHERE p."jobId" = j.id) AS payout,
      (SELECT coalesce(json_agg(d ORDER BY d."uploadedAt"), '[]') FROM shared_docs d WHERE d."jobId" = j.id) AS documents,
      (SELECT to_json(c) FROM completions c WHERE c."jobId" = j.id) AS completion,
      (SELECT to_json(r) FROM reviews r WHERE r."jobId" = j.id) AS review,
      EXISTS (SELECT FROM blocked_pairs WHERE "userId" = $2 AND "otherId" IN (j."clientId", j."notaryId")) AS "isBlocked"
    FROM jobs j WHERE j.id = $1`,
};

const isExpiryDue = (job, now) =>
  getEffectiveStatus(job, now) !== job.status ||
  job.offers.some(
    ({ status, proposedStart }) => status === 'pending' && hasPassed(proposedStart, now),
  );

function isVisibleTo(job, user) {
  if (isParty(getViewerRole(job, user))) return true;
  return (
    !job.isBlocked &&
    (job.status === 'open' || job.offers.some(({ notaryId }) => notaryId === user?.id))
  );
}

/** Everything about a job, unfiltered. presentJobDetail selects what `user` may see of it. */
export async function readJobDetail(context, user, jobId) {
  const findDetail = async () => (await context.runStatement(FIND_DETAIL, [jobId, user?.id]))[0];
  let job = await findDetail();
  if (job && isExpiryDue(job, context.clock.now())) {
    await applyExpiry(context, [jobId]);
    job = await findDetail();
  }
  if (!job || !isVisibleTo(job, user)) throw new NotFoundError('job');
  return job;
}
