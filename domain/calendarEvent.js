import { addHours } from './instants.js';
import { getOtherRole } from './lifecycle.js';

const APPOINTMENT_HOURS = 1;

/** Takes a presented job, so the event holds nothing that its viewer may not see. */
export const buildCalendarEvent = (job) => ({
  start: new Date(job.appointmentAt),
  end: addHours(job.appointmentAt, APPOINTMENT_HOURS),
  summary: `Notary signing: ${job.documentType}`,
  description: `With ${job[getOtherRole(job.viewerRole)].displayName}. Open Embossa to chat or to change the time.`,
  location: job.office?.address ?? job.address,
});
