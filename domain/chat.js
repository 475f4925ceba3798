import { BOOKED_STATUSES } from './catalog.js';
import { findActionRefusal } from './lifecycle.js';

export const CONTACT_CLOSED_MESSAGE = 'You can no longer message this person.';

/** A job that is going ahead keeps its chat, even between a blocked pair. */
export const isChatRequired = (job) => BOOKED_STATUSES.includes(job.status) && !job.escalatedAt;

export const isContactClosed = (job, { isBlocked, hasDeletedParty }) =>
  !isChatRequired(job) && (isBlocked || hasDeletedParty);

/** Why the chat of a presented `job` is read-only, or null while it is open. */
export const getReadOnlyReason = (job, now) =>
  findActionRefusal(job, job.viewerRole, 'sendMessage', now)?.message ??
  (job.isContactClosed ? CONTACT_CLOSED_MESSAGE : null);
