import { formatCount } from '@embossa/domain/text.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { describeEvents } from './eventText.js';
import { isNotaryEnRoute } from './jobStatusText.js';
import { joinDetails } from './labels.js';

const buildUpcomingSteps = (...titles) =>
  titles.map((title) => ({ id: title, title, state: 'upcoming' }));

function listOpenSteps(job, now) {
  const hasOffers = job.offerCount > 0;
  const detail = joinDetails(
    hasOffers && `${formatCount(job.offerCount, 'offer')} so far`,
    `Open until ${formatDateTime(job.windowEnd, job.timeZone, now)}`,
  );
  return [
    {
      id: 'offers',
      title: hasOffers ? 'Choose your notary' : 'Notaries make offers',
      detail,
      state: 'current',
    },
    ...buildUpcomingSteps('Scheduled, in progress, completed'),
  ];
}

function listScheduledSteps(job, now) {
  const appointment = {
    id: 'appointment',
    title: 'Appointment',
    detail: formatDateTime(job.appointmentAt, job.timeZone, now),
    state: 'current',
  };
  return [appointment, ...buildUpcomingSteps('In progress', 'Completed')];
}

/** Past events and coming steps. Each has a `state`: done, setback, current or upcoming. */
export function buildTimeline(job, now) {
  const past = describeEvents(job).map((event) => ({
    ...event,
    state: event.isSetback ? 'setback' : 'done',
  }));
  const latest = past.at(-1);
  const withLatestCurrent = [...past.slice(0, -1), { ...latest, state: 'current' }];

  if (job.status === 'open') return [...past, ...listOpenSteps(job, now)];
  if (job.status === 'in_progress')
    return [...withLatestCurrent, ...buildUpcomingSteps('Completed')];
  if (job.status !== 'scheduled') return past;
  return latest.type === 'en_route' && isNotaryEnRoute(job, now)
    ? [...withLatestCurrent, ...buildUpcomingSteps('In progress', 'Completed')]
    : [...past, ...listScheduledSteps(job, now)];
}
