import { NEW_JOB_SMS_PER_DAY, QUIET_HOURS } from '@embossa/domain/limits.js';
import { QueryTypes } from 'sequelize';
import { defineStatement } from '../../database/statements.js';
import { runTransaction } from '../../database/transactions.js';
import { lockUserRows } from '../accounts/users.js';
import { TASK_LOCK_MINUTES } from '../queue.js';

// A party can repeat "On my way" or a time proposal at will, and must not flood the other's phone.
const REPEATED_ALERTS_PER_HOUR = 5;

// The conditions below are on the notification `n` and its recipient's rows `u` and `p`.
const RECIPIENTS = 'users u LEFT JOIN notary_profiles p ON p."userId" = u.id';

const OTHER_ALERTS = `
  FROM notifications other WHERE other."userId" = u.id AND other.type = n.type AND other.id <> n.id`;

const IS_UNDER_REPEAT_LIMIT = `(
  SELECT count(*) ${OTHER_ALERTS} AND other."jobId" = n."jobId" AND other."alertChannel" IS NOT NULL
    AND other."createdAt" > $now::timestamptz - interval '1 hour') < ${REPEATED_ALERTS_PER_HOUR}`;

const LOCAL_HOUR = 'extract(hour FROM $now::timestamptz AT TIME ZONE p."timeZone")';

const IS_NEW_JOB_SMS_ALLOWED = `
  ${LOCAL_HOUR} >= ${QUIET_HOURS.end} AND ${LOCAL_HOUR} < ${QUIET_HOURS.start} AND (
    SELECT count(*) ${OTHER_ALERTS} AND other."alertChannel" = 'sms'
      AND other."createdAt" >= date_trunc('day', $now::timestamptz, p."timeZone")) < ${NEW_JOB_SMS_PER_DAY}`;

const IS_JOB_OPEN = `(SELECT status FROM jobs WHERE id = n."jobId") = 'open'`;

const IS_SENDABLE = `
  n.id = ANY($notificationIds) AND u.id = n."userId"
  AND n."alertSentAt" IS NULL AND n."readAt" IS NULL AND u."alertChannel" <> 'none'
  AND CASE WHEN n.type = 'new_job'
    THEN (u."alertChannel" = 'email' OR (${IS_NEW_JOB_SMS_ALLOWED})) AND ${IS_JOB_OPEN}
    ELSE ${IS_UNDER_REPEAT_LIMIT} END`;

const LIST_SENDABLE = defineStatement(
  'list-sendable-alerts',
  `SELECT n.id, n."userId" FROM notifications n, ${RECIPIENTS} WHERE ${IS_SENDABLE}`,
);

const CLAIM_SENDABLE = `
  UPDATE notifications n SET "alertChannel" = u."alertChannel", "alertClaimedAt" = $now
  FROM ${RECIPIENTS} WHERE ${IS_SENDABLE}
    AND coalesce(n."alertClaimedAt", '-infinity') < $now::timestamptz - interval '${TASK_LOCK_MINUTES} minutes'
  RETURNING n.id, n.title, n.body, u."alertChannel", u.phone, u.email`;

const MARK_SENT = defineStatement(
  'mark-alert-sent',
  `UPDATE notifications SET "alertSentAt" = $now, "alertChannel" = $alertChannel
   WHERE id = $id AND "alertSentAt" IS NULL`,
);

/** Returns the `{ id, userId }` of each notification whose alert is unsent and within the limits. */
export const listSendableAlerts = ({ clock, runStatement }, notificationIds) =>
  runStatement(LIST_SENDABLE, { notificationIds, now: clock.now() });

/**
 * Counts the alerts against their recipients' limits, under a lock so that concurrent tasks can't
 * exceed them, and returns those that no other task is sending. `notifications` must have distinct
 * recipients.
 */
export const claimAlerts = (context, notifications) =>
  runTransaction(context, async (tx) => {
    await lockUserRows(
      tx,
      notifications.map(({ userId }) => userId),
    );
    return tx.sequelize.query(CLAIM_SENDABLE, {
      bind: { notificationIds: notifications.map(({ id }) => id), now: tx.clock.now() },
      type: QueryTypes.SELECT,
      transaction: tx.transaction,
    });
  });

export const releaseAlertClaim = ({ models }, id) =>
  models.Notification.update(
    { alertChannel: null, alertClaimedAt: null },
    { where: { id, alertSentAt: null } },
  );

export const markAlertSent = ({ clock, runStatement }, { id, alertChannel }) =>
  runStatement(MARK_SENT, { id, alertChannel, now: clock.now() });
