import { getDueReminderType, getNextReminderTime } from '@embossa/domain/deadlines.js';
import { hasPassed } from '@embossa/domain/instants.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { notifyParties } from '../notifications/parties.js';
import { processEach } from '../queue.js';
import { lockJob, SYSTEM } from './actions.js';

async function sendReminder(tx, jobId) {
  const job = await lockJob(tx, jobId);
  const now = tx.clock.now();
  // Another process may have sent it, or the appointment may have moved, since the job was listed.
  if (!job.nextReminderAt || !hasPassed(job.nextReminderAt, now)) return;

  const type = getDueReminderType(job, now);
  if (type) await notifyParties(tx, [{ job }], { type, actor: SYSTEM });
  const nextReminderAt = job.status === 'open' ? null : getNextReminderTime(job, now);
  await job.update({ nextReminderAt }, { transaction: tx.transaction });
}

export async function sendDueReminders(context) {
  const jobs = await context.models.Job.findAll({
    attributes: ['id'],
    where: { nextReminderAt: { [Op.lte]: context.clock.now() } },
  });
  await processEach(context, jobs, ({ id }) =>
    runTransaction(context, (tx) => sendReminder(tx, id)),
  );
}
