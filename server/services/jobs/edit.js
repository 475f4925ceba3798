import { changesWindow, invalidatesOffers, listChangedFields } from '@embossa/domain/jobEdits.js';
import { declineOffers } from '../offers/decline.js';
import { enqueueTask } from '../queue.js';
import { applyAction, runJobAction } from './actions.js';
import { assertValidWindow, deriveJobColumns } from './publish.js';

export const editJob = (context, user, jobId, input) =>
  runJobAction(context, user, jobId, 'edit', async (tx, job) => {
    const edited = { ...job.get(), ...input };
    const changes = { ...input, ...deriveJobColumns(edited) };
    const changedFields = listChangedFields(job, changes);
    if (changedFields.length === 0) return;
    if (changesWindow(changedFields))
      assertValidWindow({ ...edited, publishedStart: job.windowStart }, tx.clock.now());

    const [declined] = invalidatesOffers(changedFields)
      ? await declineOffers(tx, [job], 'job_edited')
      : [];
    const declinedCount = declined?.notaryIds.length ?? 0;
    await applyAction(tx, job, user, 'edit', {
      changes: { ...changes, offerCount: job.offerCount - declinedCount },
      data: { declinedCount },
    });
    if (changedFields.includes('zip')) await enqueueTask(tx, 'announceJob', { jobId });
  });
