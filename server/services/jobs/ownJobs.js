import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { OFFER_COLUMNS, selectPerson, SUMMARY_COLUMNS } from './columns.js';
import { expireUserJobs } from './expiry.js';

const RECENT_ADDRESS_COUNT = 3;

// Active jobs sort soonest first, and ended jobs latest first.
const SCOPE_AND_SORT_KEY = `
  CASE WHEN "endedAt" IS NULL THEN 'active' ELSE 'past' END AS scope,
  coalesce(-extract(epoch FROM "endedAt"), extract(epoch FROM coalesce("appointmentAt", "windowStart"))) AS "sortKey"`;

const CLIENT_JOBS = `
  SELECT id, ${SCOPE_AND_SORT_KEY},
    array_position('{in_progress,scheduled,open,completed,cancelled,expired}', status) AS "groupRank"
  FROM jobs WHERE "clientId" = $1`;

// The agenda, then pending offers, then closed offers, then history.
const NOTARY_JOBS = `
  SELECT id, ${SCOPE_AND_SORT_KEY}, CASE WHEN "endedAt" IS NULL THEN 1 ELSE 4 END AS "groupRank"
  FROM jobs WHERE "notaryId" = $1
  UNION ALL
  SELECT o."jobId", 'offered', -extract(epoch FROM max(o."createdAt")),
    CASE WHEN bool_or(o.status = 'pending') THEN 2 ELSE 3 END
  FROM offers o JOIN jobs j ON j.id = o."jobId"
  WHERE o."notaryId" = $1 AND j."clientId" NOT IN (SELECT "otherId" FROM blocked_pairs WHERE "userId" = $1)
  GROUP BY o."jobId" HAVING NOT bool_or(o.status = 'accepted')`;

const createListStatement = (name, rankedJobs) => ({
  name,
  text: `
    SELECT ${SUMMARY_COLUMNS}, page."groupRank", page."sortKey",
      ${selectPerson('j."clientId"')} AS client,
      ${selectPerson('j."notaryId"')} AS notary,
      (SELECT min("priceCents") FROM offers WHERE "jobId" = j.id AND status = 'pending') AS "lowestOfferCents",
      (SELECT to_json(offer) FROM (
         SELECT ${OFFER_COLUMNS} FROM offers o WHERE o."jobId" = j.id AND o."notaryId" = $1
         ORDER BY o.status IN ('pending', 'accepted') DESC, o."createdAt" DESC LIMIT 1) offer) AS "ownOffer"
    FROM (
      SELECT * FROM (${rankedJobs}) ranked
      WHERE $2 IN ('all', scope) AND ($5::uuid IS NULL OR ("groupRank", "sortKey", id) > ($3, $4, $5))
      ORDER BY "groupRank", "sortKey", id LIMIT ${FETCH_LIMIT}
    ) page JOIN jobs j USING (id)
    ORDER BY page."groupRank", page."sortKey", j.id`,
});

const LIST_STATEMENTS = {
  client: createListStatement('list-client-jobs', CLIENT_JOBS),
  notary: createListStatement('list-notary-jobs', NOTARY_JOBS),
};

const COUNT_JOBS = {
  name: 'count-own-jobs',
  text: `
    SELECT count(*) FILTER (WHERE "endedAt" IS NULL) AS "activeJobCount",
      count("endedAt") AS "pastJobCount",
      (SELECT count(*) FROM offers WHERE "notaryId" = $1 AND status = 'pending') AS "pendingOfferCount"
    FROM jobs WHERE "clientId" = $1 OR "notaryId" = $1`,
};

const LIST_RECENT_ADDRESSES = {
  name: 'list-recent-addresses',
  text: `
    SELECT address FROM jobs WHERE "clientId" = $1
    GROUP BY address ORDER BY max("createdAt") DESC LIMIT ${RECENT_ADDRESS_COUNT}`,
};

export async function listOwnJobs(context, user, { scope, cursor = [null, null, null] }) {
  await expireUserJobs(context, user);
  const rows = await context.runStatement(LIST_STATEMENTS[user.role], [user.id, scope, ...cursor]);
  return buildPage(rows, ({ groupRank, sortKey, id }) => [groupRank, sortKey, id]);
}

export async function countOwnJobs(context, user) {
  await expireUserJobs(context, user);
  return (await context.runStatement(COUNT_JOBS, [user.id]))[0];
}

export const listRecentAddresses = ({ runStatement }, user) =>
  runStatement(LIST_RECENT_ADDRESSES, [user.id]);
