import { deleteExpiredCodes } from '../services/accounts/codes.js';
import { endIdleSessions } from '../services/accounts/sessions.js';
import { purgeRetainedChats } from '../services/deletion/jobContent.js';
import { completeDueDeletions } from '../services/deletion/requests.js';
import { removeStaleUploads } from '../services/files/cleanup.js';
import { expireDueJobs } from '../services/jobs/expiry.js';
import { closeOverdueJobs } from '../services/jobs/overdue.js';
import { sendDueReminders } from '../services/jobs/reminders.js';
import { sendExpiryReminders } from '../services/notaries/expiryReminders.js';
import { deleteOldNotifications } from '../services/notifications/history.js';
import { reconcileDuePayments } from '../services/payments/reconcile.js';
import { sendDuePayouts } from '../services/payouts/transfers.js';
import { deleteFailedTasks, unlockAbandonedTasks } from './maintenance.js';

// Each sweep is idempotent and finds its work by comparing stored times with context.clock, so
// nothing due is lost to a restart or repeated by a second server.

export const MINUTELY_SWEEPS = {
  unlockAbandonedTasks,
  reconcileDuePayments,
  expireDueJobs,
  sendDueReminders,
  closeOverdueJobs,
};

export const HOURLY_SWEEPS = {
  sendDuePayouts,
  sendExpiryReminders,
  completeDueDeletions,
  purgeRetainedChats,
  endIdleSessions,
  deleteExpiredCodes,
  deleteOldNotifications,
  removeStaleUploads,
  deleteFailedTasks,
};
