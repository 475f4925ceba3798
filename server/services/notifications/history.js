import { addDays } from '@embossa/domain/instants.js';
import { Op } from 'sequelize';
import { findNewestFirst } from '../../database/pagination.js';

const RETENTION_DAYS = 90;

export const listNotifications = ({ models }, user, { cursor }) =>
  findNewestFirst(models.Notification, 'createdAt', { where: { userId: user.id }, cursor });

export const countUnreadNotifications = ({ models }, user) =>
  models.Notification.count({ where: { userId: user.id, readAt: null } });

/** Marks the user's notifications that match `where` as read. */
export async function markNotificationsRead({ clock, models }, user, where) {
  await models.Notification.update(
    { readAt: clock.now() },
    { where: { ...where, userId: user.id, readAt: null } },
  );
}

/** Opening a job doesn't show its chat, so a selection by `jobId` leaves messages unread. */
export const markSelectionRead = (context, user, selection) =>
  markNotificationsRead(context, user, {
    ...selection,
    ...(selection.jobId && { type: { [Op.ne]: 'message' } }),
  });

export const deleteOldNotifications = ({ clock, models }) =>
  models.Notification.destroy({
    where: { createdAt: { [Op.lt]: addDays(clock.now(), -RETENTION_DAYS) } },
  });
