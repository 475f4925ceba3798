import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { addHours } from '@embossa/domain/instants.js';
import { ABANDONMENT_HOURS } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { notifyOperator, processEach } from '../queue.js';
import { applyAction, canTakeAction, lockJob, SYSTEM } from './actions.js';
import { applyCancellation } from './cancel.js';

async function closeOverdueJob(tx, jobId) {
  const job = await lockJob(tx, jobId);
  if (canTakeAction(tx, job, SYSTEM, 'cancelUnpaid')) {
    await applyCancellation(tx, job, SYSTEM, 'cancelUnpaid', { cancelReason: 'unpaid' });
  } else if (canTakeAction(tx, job, SYSTEM, 'abandon')) {
    await applyCancellation(tx, job, SYSTEM, 'abandon', { cancelReason: 'abandoned' });
  } else if (canTakeAction(tx, job, SYSTEM, 'escalate')) {
    await applyAction(tx, job, SYSTEM, 'escalate', { changes: { escalatedAt: tx.clock.now() } });
    await notifyOperator(tx, 'A job was left in progress', `job ${job.id}`);
  }
}

/** Ends booked jobs that nobody paid for or started, and escalates those left in progress. */
export async function closeOverdueJobs(context) {
  const now = context.clock.now();
  const jobs = await context.models.Job.findAll({
    attributes: ['id'],
    where: {
      [Op.or]: [
        {
          status: BOOKED_STATUSES,
          escalatedAt: null,
          windowEnd: { [Op.lte]: addHours(now, -ABANDONMENT_HOURS) },
        },
        { status: 'scheduled', isPaymentDue: true, appointmentAt: { [Op.lte]: now } },
      ],
    },
  });
  await processEach(context, jobs, ({ id }) =>
    runTransaction(context, (tx) => closeOverdueJob(tx, id)),
  );
}
