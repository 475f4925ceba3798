import { formatDistance } from '@embossa/domain/distance.js';
import { getEffectiveStatus } from '@embossa/domain/lifecycle.js';
import { formatLocality } from '@embossa/domain/text.js';
import { formatDateTime } from '@embossa/domain/timeFormat.js';
import { runTransaction } from '../../database/transactions.js';
import { emitJobChange, lockJob } from '../jobs/actions.js';
import { listServingBases } from '../notaries/coverage.js';
import { createNotifications } from './create.js';

/** Notifies each notary who serves the job's location. A repeat skips those already notified. */
export const announceJob = (context, { jobId }) =>
  runTransaction(context, async (tx) => {
    const { clock, models, transaction } = tx;
    const job = await lockJob(tx, jobId);
    if (getEffectiveStatus(job, clock.now()) !== 'open') return;

    const earlier = await models.Notification.findAll({
      attributes: ['userId'],
      where: { jobId, type: 'new_job' },
      raw: true,
      transaction,
    });
    const notifiedIds = new Set(earlier.map(({ userId }) => userId));
    const bases = await listServingBases(context, job);
    const body = `${job.documentType} in ${formatLocality(job)}, from ${formatDateTime(job.windowStart, job.timeZone)}.`;
    await createNotifications(
      tx,
      bases.map((base) => ({
        userIds: base.notaryIds.filter((id) => !notifiedIds.has(id)),
        jobId,
        type: 'new_job',
        title: `New job ${formatDistance(base, job)} away`,
        body,
        isUrgent: true,
      })),
      { alertTask: 'deliverNewJobAlerts' },
    );
    const notifiedNotaryCount = bases.reduce((sum, { notaryIds }) => sum + notaryIds.length, 0);
    await job.update({ notifiedNotaryCount }, { transaction });
    emitJobChange(tx, job);
  });
