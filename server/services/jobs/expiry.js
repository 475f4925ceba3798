import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { declineOffers, declineOffersOnOpenJob } from '../offers/decline.js';
import { processEach } from '../queue.js';
import { applyAction, canTakeAction, lockJob, SYSTEM } from './actions.js';

const LIST_ALL_DUE = {
  name: 'list-jobs-due-to-expire',
  text: `
    SELECT id FROM jobs WHERE status = 'open' AND "windowEnd" <= $1
    UNION SELECT "jobId" FROM offers WHERE status = 'pending' AND "proposedStart" <= $1`,
};

// An offer starts inside its job's window, so its start passes no later than the job expires.
const LIST_USER_DUE = {
  name: 'list-user-jobs-due-to-expire',
  text: `
    SELECT id FROM jobs j WHERE "clientId" = $2 AND status = 'open' AND ("windowEnd" <= $1
      OR (SELECT min("proposedStart") FROM offers WHERE "jobId" = j.id AND status = 'pending') <= $1)
    UNION SELECT "jobId" FROM offers WHERE "notaryId" = $2 AND status = 'pending' AND "proposedStart" <= $1`,
};

/** Stores the expiry of a job past its windowEnd, or declines its offers whose start has passed. */
export const applyExpiry = (context, jobId) =>
  runTransaction(context, async (tx) => {
    const job = await lockJob(tx, jobId);
    if (canTakeAction(tx, job, SYSTEM, 'expire')) {
      await declineOffers(tx, job, 'job_ended');
      await applyAction(tx, job, SYSTEM, 'expire', { changes: { endedAt: job.windowEnd } });
    } else {
      await declineOffersOnOpenJob(tx, job, 'start_passed', {
        proposedStart: { [Op.lte]: tx.clock.now() },
      });
    }
  });

export async function expireDueJobs(context) {
  const jobs = await context.runStatement(LIST_ALL_DUE, [context.clock.now()]);
  await processEach(context, jobs, ({ id }) => applyExpiry(context, id));
}

/** Called before a user's lists are read, so that they don't lag behind the sweep. */
export async function expireUserJobs(context, user) {
  for (const { id } of await context.runStatement(LIST_USER_DUE, [context.clock.now(), user.id]))
    await applyExpiry(context, id);
}
