import { buildPartyFilter, canTakeAction, lockJobs, SYSTEM } from './actions.js';
import { applyCancellations } from './cancel.js';

/** Cancels the jobs of a closing account that are in one of `statuses`, with a full refund. */
export async function terminateUserJobs(tx, user, statuses) {
  const jobs = await lockJobs(tx, { ...buildPartyFilter(user), status: statuses });
  const cancellations = jobs
    // An Open job past its windowEnd is left to expire.
    .filter((job) => canTakeAction(tx, job, SYSTEM, 'terminate'))
    .map((job) => ({ job, cancelReason: 'account_closed' }));
  await applyCancellations(tx, cancellations, SYSTEM, 'terminate');
}
