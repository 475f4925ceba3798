import { NEW_JOB_SMS_PER_DAY, QUIET_HOURS } from '@embossa/domain/limits.js';
import { QueryTypes } from 'sequelize';
import { defineStatement } from '../../database/statements.js';
import { runTransaction } from '../../database/transactions.js';
import { lockUserRow } from '../accounts/users.js';

// A party can repeat "On my way" or a time proposal at will, and must not flood the other's phone.
const REPEATED_ALERTS_PER_HOUR = 5;

// The conditions below are on the notification `n` and its recipient's rows `u` and `p`.
const RECIPIENTS = 'users u LEFT JOIN notary_profiles p ON p."userId" = u.id';

const SENT_ALERTS = 'FROM notifications sent WHERE sent."userId" = u.id AND sent.type = n.type';

const IS_UNDER_REPEAT_LIMIT = `(
  SELECT count(*) ${SENT_ALERTS} AND sent."jobId" = n."jobId" AND sent."alertChannel" IS NOT NULL
    AND sent."createdAt" > $now::timestamptz - interval '1 hour') < ${REPEATED_ALERTS_PER_HOUR}`;

const LOCAL_HOUR = 'extract(hour FROM $now::timestamptz AT TIME ZONE p."timeZone")';

const IS_NEW_JOB_SMS_ALLOWED = `
  ${LOCAL_HOUR} >= ${QUIET_HOURS.end} AND ${LOCAL_HOUR} < ${QUIET_HOURS.start} AND (
    SELECT count(*) ${SENT_ALERTS} AND sent."alertChannel" = 'sms'
      AND sent."createdAt" >= date_trunc('day', $now::timestamptz, p."timeZone")) < ${NEW_JOB_SMS_PER_DAY}`;

const IS_SENDABLE = `
  u.id = n."userId" AND n."alertChannel" IS NULL AND n."readAt" IS NULL AND u."alertChannel" <> 'none'
  AND CASE WHEN n.type = 'new_job' THEN u."alertChannel" = 'email' OR (${IS_NEW_JOB_SMS_ALLOWED})
    ELSE ${IS_UNDER_REPEAT_LIMIT} END`;

const LIST_SENDABLE = defineStatement(
  'list-sendable-alerts',
  `SELECT n.id, n."userId", n.title, n.body FROM notifications n, ${RECIPIENTS}
   WHERE n.id = ANY($notificationIds) AND ${IS_SENDABLE}`,
);

const CLAIM_ALERT = `
  UPDATE notifications n SET "alertChannel" = u."alertChannel" FROM ${RECIPIENTS}
  WHERE n.id = $id AND ${IS_SENDABLE} RETURNING u."alertChannel", u.phone, u.email`;

// Records the channel before sending, under the user's lock, so that concurrent tasks neither
// repeat an alert nor exceed a limit. Returns the recipient, or null to send nothing.
const claimAlert = (context, { id, userId }) =>
  runTransaction(context, async (tx) => {
    await lockUserRow(tx, userId);
    return tx.sequelize.query(CLAIM_ALERT, {
      bind: { id, now: tx.clock.now() },
      type: QueryTypes.SELECT,
      plain: true,
      transaction: tx.transaction,
    });
  });

async function deliverAlert(context, notification) {
  const { mail, models, sms } = context;
  const { id, title, body } = notification;
  const user = await claimAlert(context, notification);
  if (!user) return;
  try {
    await (user.alertChannel === 'sms'
      ? sms.send({ to: user.phone, text: `Embossa: ${title}. ${body}` })
      : mail.send({
          to: user.email,
          subject: title,
          text: `${title}. ${body}\n\nOpen Embossa for the details.`,
        }));
  } catch (error) {
    await models.Notification.update({ alertChannel: null }, { where: { id } });
    throw error;
  }
}

/** Sends urgent notifications by SMS or mail to those who don't have the app in the foreground. */
export async function deliverAlerts(context, { notificationIds }) {
  // Most of a fan-out is over its daily limit, so it is filtered here before any lock is taken.
  const notifications = await context.runStatement(LIST_SENDABLE, {
    notificationIds,
    now: context.clock.now(),
  });
  if (notifications.length === 0) return;
  const onlineUserIds = await context.realtime.findOnlineUserIds(
    notifications.map(({ userId }) => userId),
  );

  const errors = [];
  for (const notification of notifications.filter(({ userId }) => !onlineUserIds.has(userId))) {
    await deliverAlert(context, notification).catch((error) => errors.push(error));
  }
  // One failure makes the queue repeat the batch, which then skips the alerts that were sent.
  if (errors.length > 0) throw errors[0];
}
