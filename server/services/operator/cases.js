import { Op } from 'sequelize';
import { ConflictError, NotFoundError } from '../../errors.js';
import { OPERATOR, runJobAction } from '../jobs/actions.js';
import { applyCancellation } from '../jobs/cancel.js';
import { completeJob } from '../jobs/progress.js';
import { resolveDispute } from '../payments/disputes.js';

function getCaseType(job) {
  if (job.disputeStatus === 'open') return 'disputed';
  if (job.status === 'in_progress' && job.escalatedAt) return 'left_in_progress';
  return job.status === 'completed' && job.isPaymentDue ? 'unpaid' : null;
}

async function findJob({ models }, jobId) {
  const job = await models.Job.findByPk(jobId, { include: 'completion' });
  if (!job) throw new NotFoundError('job');
  return job;
}

export async function listCases({ models }) {
  const jobs = await models.Job.findAll({
    where: {
      [Op.or]: [
        { disputeStatus: 'open' },
        { status: 'in_progress', escalatedAt: { [Op.ne]: null } },
        { status: 'completed', isPaymentDue: true },
      ],
    },
    order: ['appointmentAt'],
  });
  return jobs.map((job) => ({
    jobId: job.id,
    case: getCaseType(job),
    documentType: job.documentType,
    appointmentAt: job.appointmentAt,
    priceCents: job.priceCents,
  }));
}

/** The evidence for a ruling: the job with its timeline, chat, documents and payments. */
export async function readCaseFile(context, jobId) {
  const { JobEvent, Message, Payment, SharedDoc } = context.models;
  const where = { jobId };
  return {
    job: await findJob(context, jobId),
    events: await JobEvent.findAll({ where, order: ['id'] }),
    messages: await Message.findAll({ where, order: ['seq'] }),
    documents: await SharedDoc.findAll({ where, order: ['uploadedAt'] }),
    payments: await Payment.findAll({
      where,
      order: ['createdAt'],
      attributes: { exclude: ['sheetUrl'] },
    }),
  };
}

/** `ruling` is "refund" to give the client everything back, or "charge" to keep the payment. */
export async function settleCase(context, jobId, ruling) {
  const caseType = getCaseType(await findJob(context, jobId));
  if (caseType === 'disputed')
    return resolveDispute(context, jobId, ruling === 'refund' ? 'refunded' : 'rejected');
  if (caseType !== 'left_in_progress')
    throw new ConflictError('wrong_state', 'This job is neither disputed nor left in progress.');
  if (ruling === 'charge') return completeJob(context, OPERATOR, jobId, { journalEntries: 0 });
  return runJobAction(context, OPERATOR, jobId, 'terminate', (tx, job) =>
    applyCancellation(tx, job, OPERATOR, 'terminate', { cancelReason: 'operator_cancelled' }),
  );
}
