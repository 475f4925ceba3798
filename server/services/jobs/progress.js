import { addMinutes } from '@embossa/domain/instants.js';
import { requestPaymentAgain } from '../payments/failures.js';
import { requestSettlement } from '../payments/settlementRequests.js';
import { applyAction, runJobAction } from './actions.js';

export const announceArrival = (context, user, jobId, { etaMinutes }) =>
  runJobAction(context, user, jobId, 'announceArrival', (tx, job) => {
    const estimate = { estimatedArrivalAt: addMinutes(tx.clock.now(), etaMinutes) };
    return applyAction(tx, job, user, 'announceArrival', { changes: estimate, data: estimate });
  });

export const startJob = (context, user, jobId) =>
  runJobAction(context, user, jobId, 'start', (tx, job) => applyAction(tx, job, user, 'start'));

export const revertStart = (context, user, jobId) =>
  runJobAction(context, user, jobId, 'revertStart', (tx, job) =>
    applyAction(tx, job, user, 'revertStart'),
  );

export const completeJob = (context, actor, jobId, { journalEntries, notes }) =>
  runJobAction(context, actor, jobId, 'complete', async (tx, job) => {
    const { models, transaction } = tx;
    await applyAction(tx, job, actor, 'complete', { data: { journalEntries } });
    await models.Completion.create(
      { jobId, journalEntries, notes, completedAt: job.endedAt },
      { transaction },
    );
    await models.NotaryProfile.increment('completedCount', {
      where: { userId: job.notaryId },
      transaction,
    });
    if (job.isPaymentDue) await requestPaymentAgain(tx, job);
    else await requestSettlement(tx, job, { refundedCents: 0 });
  });
