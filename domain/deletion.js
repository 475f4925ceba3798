import { STATUS_LABELS } from './catalog.js';
import { formatDay } from './timeFormat.js';

/** Why an account with this Scheduled or In progress `job` can't be deleted. */
export const describeDeletionRefusal = (job) => ({
  code: 'active_job',
  message: `Your ${job.documentType} job on ${formatDay(job.appointmentAt, job.timeZone)} is still ${STATUS_LABELS[job.status].toLowerCase()}. It has to be completed or cancelled before you can delete your account.`,
  jobId: job.id,
});
