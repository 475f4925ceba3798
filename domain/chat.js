import { BOOKED_STATUSES } from './catalog.js';
import { findActionRefusal } from './lifecycle.js';

export const CONTACT_CLOSED_MESSAGE = 'You can no longer message this person.';

/** A block closes the chat only once the job between the two has ended. */
export const isContactClosed = (job, { isBlocked, hasDeletedParty }) =>
  hasDeletedParty || (isBlocked && !BOOKED_STATUSES.includes(job.status));

/** Why the chat of a presented `job` is read-only, or null while it is open. */
export const getReadOnlyReason = (job, now) =>
  findActionRefusal(job, job.viewerRole, 'sendMessage', now)?.message ??
  (job.isContactClosed ? CONTACT_CLOSED_MESSAGE : null);
