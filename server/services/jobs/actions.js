import { ENDED_STATUSES } from '@embossa/domain/catalog.js';
import { getNextReminderTime } from '@embossa/domain/deadlines.js';
import {
  findActionRefusal,
  getViewerRole,
  isActionAllowed,
  JOB_ACTIONS,
} from '@embossa/domain/lifecycle.js';
import { saveRows } from '../../database/saveRows.js';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { notifyParties } from '../notifications/parties.js';

export const SYSTEM = { id: null, role: 'system' };
export const OPERATOR = { id: null, role: 'operator' };

const SCHEDULE_FIELDS = ['status', 'appointmentAt', 'windowStart', 'windowEnd'];

export const getOtherPartyId = (job, user) =>
  user.id === job.clientId ? job.notaryId : job.clientId;

/** Matches the jobs on which `user` is the client or the accepted notary. */
export const buildPartyFilter = (user) =>
  user.role === 'client' ? { clientId: user.id } : { notaryId: user.id };

/** This row lock also guards the job's offers, payments, documents and chat. */
export async function lockJob({ models, transaction }, jobId) {
  const job = await models.Job.findByPk(jobId, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  if (!job) throw new NotFoundError('job');
  return job;
}

/** Locks in id order, so that two callers can't deadlock on each other. */
export const lockJobs = ({ models, transaction }, where) =>
  models.Job.findAll({ where, order: ['id'], transaction, lock: transaction.LOCK.NO_KEY_UPDATE });

export const canTakeAction = ({ clock }, job, actor, action) =>
  isActionAllowed(job, getViewerRole(job, actor), action, clock.now());

export function assertActionAllowed({ clock }, job, actor, action) {
  const refusal = findActionRefusal(job, getViewerRole(job, actor), action, clock.now());
  if (refusal?.code === 'forbidden') throw new ForbiddenError(refusal.message);
  if (refusal) throw new ConflictError(refusal.code, refusal.message);
}

/** Locks the job, checks `action` against the lifecycle table, and calls `work(tx, job)`. */
export const runJobAction = (context, actor, jobId, action, work) =>
  runTransaction(context, async (tx) => {
    const job = await lockJob(tx, jobId);
    assertActionAllowed(tx, job, actor, action);
    return work(tx, job);
  });

export const buildJobStatusEvent = ({ id, status, clientId, notaryId }) => ({
  name: 'job:status',
  userIds: [clientId, notaryId].filter(Boolean),
  payload: { jobId: id, status },
});

export const emitJobChange = (tx, job) => tx.emitEvent(buildJobStatusEvent(job));

function transitionJob(job, status, changes, now) {
  job.set({ ...changes });
  if (status) job.set({ status, proposedAppointmentAt: null, proposedBy: null });
  if (ENDED_STATUSES.includes(status)) job.endedAt ??= now;
  if (SCHEDULE_FIELDS.some((field) => job.changed(field)))
    job.nextReminderAt = getNextReminderTime(job, now);
}

/**
 * The only way a job changes status. For each `{ job, changes?, data?, note? }`, applies `changes` and
 * the transition of `action` to the locked job, stores the timeline event, and tells the parties.
 */
export async function applyActions(tx, updates, actor, action) {
  const { clock, models, transaction } = tx;
  const { to: status, event: type } = JOB_ACTIONS[action];
  const now = clock.now();

  for (const { job, changes } of updates) {
    transitionJob(job, status, changes, now);
    emitJobChange(tx, job);
  }
  await saveRows(
    tx,
    models.Job,
    updates.map(({ job }) => job),
  );

  const timelineEvents = updates.map(({ job, data = {}, note }) => ({
    jobId: job.id,
    type,
    actorId: actor.id,
    actorRole: actor.role,
    data,
    note,
    createdAt: ENDED_STATUSES.includes(status) ? job.endedAt : now,
  }));
  await models.JobEvent.bulkCreate(timelineEvents, { returning: false, transaction });
  await notifyParties(tx, updates, { type, actor });
}

export const applyAction = (tx, job, actor, action, details) =>
  applyActions(tx, [{ job, ...details }], actor, action);
