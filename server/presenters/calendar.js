import { buildCalendarEvent } from '@embossa/domain/calendarEvent.js';
import createCalendar from 'ical-generator';

export function presentCalendarFile(job, { now }) {
  const calendar = createCalendar({ prodId: { company: 'Embossa', product: 'Embossa' } });
  calendar.createEvent({
    // The same id with a higher sequence replaces the event after a change of time.
    id: job.id,
    sequence: job.timeline.filter(({ type }) => type === 'rescheduled').length,
    stamp: now,
    ...buildCalendarEvent(job),
  });
  return { name: 'signing.ics', mime: 'text/calendar', content: calendar.toString() };
}
