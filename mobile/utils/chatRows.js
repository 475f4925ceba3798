import { isBefore } from '@embossa/domain/instants.js';
import { formatDay } from '@embossa/domain/timeFormat.js';
import { describeEvents } from './eventText.js';

// Messages keep their seq order, even where the clocks of two servers disagree about it.
function interleaveEvents(messages, events) {
  const rows = [];
  const remainingEvents = events.map((event) => ({
    key: `event:${event.id}`,
    time: event.createdAt,
    event,
  }));
  for (const message of messages) {
    while (remainingEvents.length > 0 && !isBefore(message.sentAt, remainingEvents[0].time))
      rows.push(remainingEvents.shift());
    rows.push({ key: message.id, time: message.sentAt, message });
  }
  return [...rows, ...remainingEvents];
}

function listChatEvents(job, oldestLoadedTime) {
  const events = describeEvents(job);
  const sinceBooking = events.slice(events.findIndex(({ type }) => type === 'scheduled'));
  return oldestLoadedTime
    ? sinceBooking.filter(({ createdAt }) => isBefore(oldestLoadedTime, createdAt))
    : sinceBooking;
}

/** The rows of a chat, newest first. Each has a `key` and one of `message`, `event` or `day`. */
export function buildChatRows({ job, messages, queuedMessages, hasOlderMessages, now }) {
  const stored = [...messages].sort((first, second) => first.seq - second.seq);
  const storedIds = new Set(stored.map(({ id }) => id));
  const timedRows = [
    ...interleaveEvents(stored, listChatEvents(job, hasOlderMessages && stored[0].sentAt)),
    ...queuedMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({ key: message.id, time: now, message })),
  ];

  const rows = [];
  let previousDay;
  for (const row of timedRows) {
    const day = formatDay(row.time, job.timeZone, now);
    if (day !== previousDay) rows.push({ key: `day:${row.key}`, day });
    rows.push(row);
    previousDay = day;
  }
  return rows.reverse();
}
