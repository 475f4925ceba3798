import { toZonedTime } from '@embossa/domain/timeZones.js';
import { findNewestFirst } from '../../database/pagination.js';

const CHART_WEEK_COUNT = 8;

// date_trunc('week', …) starts a week on Monday.
const READ_TOTALS = {
  name: 'read-earnings',
  text: `
    WITH earned AS (
      SELECT "amountCents", status, "earnedAt" AT TIME ZONE $2 AS "localTime" FROM payouts WHERE "notaryId" = $1
    ), held AS (
      SELECT "priceCents" FROM jobs
      WHERE "notaryId" = $1 AND status IN ('scheduled', 'in_progress') AND NOT "isPaymentDue"
    )
    SELECT coalesce(sum("amountCents"), 0) AS "allTimeCents",
      coalesce(sum("amountCents") FILTER (WHERE "localTime" >= $3::date), 0) AS "monthCents",
      coalesce(sum("amountCents") FILTER (WHERE status = 'pending'), 0) AS "pendingCents",
      coalesce(array_agg(DISTINCT extract(year FROM "localTime")::integer), '{}') AS years,
      (SELECT coalesce(sum("priceCents"), 0) FROM held) AS "heldCents",
      (SELECT count(*) FROM held) AS "heldJobCount",
      (SELECT coalesce(json_object_agg(week, cents), '{}') FROM (
         SELECT date_trunc('week', "localTime")::date AS week, sum("amountCents") AS cents
         FROM earned WHERE "localTime" >= $4::date GROUP BY week) weeks) AS "centsByWeek"
    FROM earned`,
};

const LIST_YEAR_PAYOUTS = {
  name: 'list-year-payouts',
  text: `
    SELECT "earnedDate", payouts."amountCents", payouts.status, j."documentType", j.city, j.state,
      c."journalEntries", o."travelCents"
    FROM payouts JOIN jobs j ON j.id = payouts."jobId" JOIN offers o ON o.id = j."acceptedOfferId"
      JOIN completions c ON c."jobId" = j.id JOIN notary_profiles p ON p."userId" = $1,
      date("earnedAt" AT TIME ZONE p."timeZone") "earnedDate"
    WHERE payouts."notaryId" = $1 AND extract(year FROM "earnedDate") = $2
    ORDER BY "earnedAt"`,
};

const findTimeZone = async ({ models }, user) =>
  (await models.NotaryProfile.findByPk(user.id)).timeZone;

export async function readEarnings(context, user) {
  const timeZone = await findTimeZone(context, user);
  const today = toZonedTime(context.clock.now(), timeZone);
  const weekStarts = Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    today
      .startOf('week')
      .minus({ weeks: CHART_WEEK_COUNT - 1 - index })
      .toISODate(),
  );
  const [{ centsByWeek, ...totals }] = await context.runStatement(READ_TOTALS, [
    user.id,
    timeZone,
    today.startOf('month').toISODate(),
    weekStarts[0],
  ]);
  const weeks = weekStarts.map((startDate) => ({
    startDate,
    amountCents: centsByWeek[startDate] ?? 0,
  }));
  return { ...totals, weekCents: weeks.at(-1).amountCents, weeks };
}

export const listPayouts = ({ models }, user, { cursor }) =>
  findNewestFirst(models.Payout, 'earnedAt', {
    where: { notaryId: user.id },
    cursor,
    include: 'job',
  });

/** The payouts earned in `year`, each with its `earnedDate` in the notary's time zone. */
export const listYearPayouts = ({ runStatement }, user, year) =>
  runStatement(LIST_YEAR_PAYOUTS, [user.id, year]);
