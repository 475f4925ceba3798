import { addHours } from '@embossa/domain/instants.js';
import { getOtherRole } from '@embossa/domain/lifecycle.js';
import createCalendar from 'ical-generator';

const APPOINTMENT_HOURS = 1;

/** Takes a presented job, so the file holds nothing that its viewer may not see. */
export function presentCalendarFile(job, { now }) {
  const calendar = createCalendar({ prodId: { company: 'Embossa', product: 'Embossa' } });
  calendar.createEvent({
    // The same id with a higher sequence replaces the event after a change of time.
    id: job.id,
    sequence: job.timeline.filter(({ type }) => type === 'rescheduled').length,
    stamp: now,
    start: job.appointmentAt,
    end: addHours(job.appointmentAt, APPOINTMENT_HOURS),
    summary: `Notary signing: ${job.documentType}`,
    description: `With ${job[getOtherRole(job.viewerRole)].displayName}. Open Embossa to chat or to change the time.`,
    location: job.office?.address ?? job.address,
  });
  return { name: 'signing.ics', mime: 'text/calendar', content: calendar.toString() };
}
