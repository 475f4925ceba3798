import { addHours } from '@embossa/domain/instants.js';
import { NEW_JOB_SMS_PER_DAY, QUIET_HOURS } from '@embossa/domain/limits.js';
import { toZonedTime } from '@embossa/domain/timeZones.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { lockUser } from '../accounts/users.js';

// A party can repeat "On my way" or a time proposal at will, and must not flood the other's phone.
const REPEATED_ALERTS_PER_HOUR = 5;

async function isRepeatLimitReached({ clock, models, transaction }, { userId, jobId, type }) {
  const sentCount = await models.Notification.count({
    where: {
      userId,
      jobId,
      type,
      alertChannel: { [Op.ne]: null },
      createdAt: { [Op.gt]: addHours(clock.now(), -1) },
    },
    transaction,
  });
  return sentCount >= REPEATED_ALERTS_PER_HOUR;
}

async function isNewJobSmsAllowed({ clock, models, transaction }, notary) {
  const localTime = toZonedTime(clock.now(), notary.notaryProfile.timeZone);
  if (localTime.hour >= QUIET_HOURS.start || localTime.hour < QUIET_HOURS.end) return false;
  const sentCount = await models.Notification.count({
    where: {
      userId: notary.id,
      type: 'new_job',
      alertChannel: 'sms',
      createdAt: { [Op.gte]: localTime.startOf('day').toJSDate() },
    },
    transaction,
  });
  return sentCount < NEW_JOB_SMS_PER_DAY;
}

async function isAlertAllowed(tx, user, notification) {
  if (user.alertChannel === 'none') return false;
  if (notification.type !== 'new_job') return !(await isRepeatLimitReached(tx, notification));
  return user.alertChannel === 'email' || isNewJobSmsAllowed(tx, user);
}

// Records the channel before sending, under the user's lock, so that concurrent tasks neither
// repeat an alert nor exceed a limit. Returns the recipient, or null to send nothing.
const claimAlert = (context, notification) =>
  runTransaction(context, async (tx) => {
    const user = await lockUser(tx, notification.userId);
    if (!(await isAlertAllowed(tx, user, notification))) return null;
    const [claimedCount] = await tx.models.Notification.update(
      { alertChannel: user.alertChannel },
      { where: { id: notification.id, alertChannel: null }, transaction: tx.transaction },
    );
    return claimedCount > 0 ? user : null;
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
  const notifications = await context.models.Notification.findAll({
    where: { id: notificationIds, alertChannel: null, readAt: null },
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
