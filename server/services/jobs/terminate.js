import { buildPartyFilter, canTakeAction, lockJobs, SYSTEM } from './actions.js';
import { applyCancellation } from './cancel.js';

/** Cancels the jobs of a closing account that are in one of `statuses`, with a full refund. */
export async function terminateUserJobs(tx, user, statuses) {
  for (const job of await lockJobs(tx, { ...buildPartyFilter(user), status: statuses })) {
    // An Open job past its windowEnd is left to expire.
    if (canTakeAction(tx, job, SYSTEM, 'terminate'))
      await applyCancellation(tx, job, SYSTEM, 'terminate', { cancelReason: 'account_closed' });
  }
}
