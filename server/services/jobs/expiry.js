import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { declineOffers, declineOffersOnOpenJobs } from '../offers/decline.js';
import { processEach } from '../queue.js';
import { applyActions, canTakeAction, lockJobs, SYSTEM } from './actions.js';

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

/** Stores the expiry of the jobs past their windowEnd, and declines offers whose start has passed. */
export const applyExpiry = (context, jobIds) =>
  runTransaction(context, async (tx) => {
    const jobs = await lockJobs(tx, { id: jobIds });
    const expiredJobs = jobs.filter((job) => canTakeAction(tx, job, SYSTEM, 'expire'));
    const updates = expiredJobs.map((job) => ({ job, changes: { endedAt: job.windowEnd } }));
    await declineOffers(tx, expiredJobs, 'job_ended');
    await applyActions(tx, updates, SYSTEM, 'expire');

    const openJobs = jobs.filter(({ status }) => status === 'open');
    await declineOffersOnOpenJobs(tx, openJobs, 'start_passed', {
      proposedStart: { [Op.lte]: tx.clock.now() },
    });
  });

export async function expireDueJobs(context) {
  const jobs = await context.runStatement(LIST_ALL_DUE, [context.clock.now()]);
  await processEach(context, jobs, ({ id }) => applyExpiry(context, [id]));
}

/** Called before a user's lists are read, so that they don't lag behind the sweep. */
export async function expireUserJobs(context, user) {
  const jobs = await context.runStatement(LIST_USER_DUE, [context.clock.now(), user.id]);
  const jobIds = jobs.map(({ id }) => id);
  if (jobIds.length > 0) await applyExpiry(context, jobIds);
}
