import pMap from 'p-map';
import pRetry from 'p-retry';
import {
  claimAlerts,
  listSendableAlerts,
  markAlertSent,
  releaseAlertClaim,
} from './alertClaims.js';

// A batch then ends before its task's lock expires, even if every send times out.
const SEND_CONCURRENCY = 10;
const MARK_RETRY_OPTIONS = { retries: 5, minTimeout: 100 };

const sendAlert = ({ mail, sms }, { id, alertChannel, phone, email, title, body }) =>
  alertChannel === 'sms'
    ? sms.send({ id, to: phone, text: `Embossa: ${title}. ${body}` })
    : mail.send({
        to: email,
        subject: title,
        text: `${title}. ${body}\n\nOpen Embossa for the details.`,
      });

async function deliverAlert(context, alert) {
  try {
    await sendAlert(context, alert);
  } catch (error) {
    await releaseAlertClaim(context, alert.id);
    throw error;
  }
  // If this write failed, the task's next attempt would send the alert again.
  await pRetry(() => markAlertSent(context, alert), MARK_RETRY_OPTIONS);
}

async function listOfflineAlerts(context, notificationIds) {
  const notifications = await listSendableAlerts(context, notificationIds);
  if (notifications.length === 0) return [];
  const onlineUserIds = await context.realtime.findOnlineUserIds(
    notifications.map(({ userId }) => userId),
  );
  return notifications.filter(({ userId }) => !onlineUserIds.has(userId));
}

/**
 * Sends urgent notifications by SMS or mail to those who don't have the app in the foreground.
 * An interrupted send is repeated, unless the SMS gateway's receipt has marked it sent meanwhile.
 */
export async function deliverAlerts(context, { notificationIds }) {
  // Most of a fan-out is over its daily limit, so it is filtered before any lock is taken.
  const notifications = await listOfflineAlerts(context, notificationIds);
  if (notifications.length === 0) return;
  const alerts = await claimAlerts(context, notifications);
  try {
    await pMap(alerts, (alert) => deliverAlert(context, alert), {
      concurrency: SEND_CONCURRENCY,
      stopOnError: false,
    });
  } catch ({ errors }) {
    // The queue repeats the batch, which then skips the alerts that were sent.
    throw errors[0];
  }
  // The run that holds a claim may have been killed, so the queue must repeat this one.
  if (
    alerts.length < notifications.length &&
    (await listOfflineAlerts(context, notificationIds)).length > 0
  )
    throw new Error('Another run of this task has claimed some of notificationIds');
}
