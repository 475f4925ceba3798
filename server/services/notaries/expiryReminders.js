import { CREDENTIAL_LABELS } from '@embossa/domain/catalog.js';
import { EXPIRY_REMINDER_DAYS } from '@embossa/domain/limits.js';
import { formatDate } from '@embossa/domain/timeFormat.js';
import { QueryTypes } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { createNotifications } from '../notifications/create.js';

// remindedExpiry records the date that was announced, so a renewed date gets its own reminder.
const CLAIM_DUE_REMINDERS = `
  WITH commissions AS (
    UPDATE notary_profiles p SET "remindedExpiry" = "commissionExpiry"
    WHERE "remindedExpiry" IS DISTINCT FROM "commissionExpiry"
      AND "commissionExpiry" - ($now::timestamptz AT TIME ZONE p."timeZone")::date BETWEEN 0 AND $days
    RETURNING "userId", NULL AS kind, "commissionExpiry" AS expiry
  ), documents AS (
    UPDATE credential_docs d SET "remindedExpiry" = d.expiry
    FROM notary_profiles p
    WHERE p."userId" = d."notaryId" AND d."remindedExpiry" IS DISTINCT FROM d.expiry
      AND d.expiry - ($now::timestamptz AT TIME ZONE p."timeZone")::date BETWEEN 0 AND $days
      AND NOT EXISTS (
        SELECT FROM credential_docs renewal
        WHERE renewal."notaryId" = d."notaryId" AND renewal.kind = d.kind AND d.kind <> 'other'
          AND renewal.expiry > d.expiry)
    RETURNING p."userId", d.kind, d.expiry
  )
  SELECT * FROM commissions UNION ALL SELECT DISTINCT * FROM documents`;

function buildReminder({ userId, kind, expiry }) {
  const date = formatDate(expiry);
  return kind
    ? {
        userIds: [userId],
        type: 'credential_expiring',
        title: `${CREDENTIAL_LABELS[kind]} ends on ${date}`,
        body: 'Add the renewal to keep it on your profile.',
      }
    : {
        userIds: [userId],
        type: 'commission_expiring',
        title: `Your commission ends on ${date}`,
        body: 'Update it once you renew, to keep making offers.',
      };
}

export const sendExpiryReminders = (context) =>
  runTransaction(context, async (tx) => {
    const dueReminders = await tx.sequelize.query(CLAIM_DUE_REMINDERS, {
      bind: { now: tx.clock.now(), days: EXPIRY_REMINDER_DAYS },
      type: QueryTypes.SELECT,
      transaction: tx.transaction,
    });
    await createNotifications(tx, dueReminders.map(buildReminder));
  });
