import { addDays, addMinutes } from '@embossa/domain/instants.js';
import { TASK_LOCK_MINUTES } from '../services/queue.js';

export const FAILED_TASK_RETENTION_DAYS = 7;

const UNLOCK_TASKS = {
  name: 'unlock-tasks',
  text: `
    SELECT graphile_worker.force_unlock_workers(
      array(SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < $1))`,
};

const DELETE_FAILED_TASKS = {
  name: 'delete-failed-tasks',
  text: `
    SELECT graphile_worker.complete_jobs(
      array(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND run_at < $1))`,
};

/**
 * Requeues the tasks of a killed worker, which graphile-worker would keep locked for four hours.
 * A task that is merely slow runs a second time, which every task allows.
 */
export const unlockAbandonedTasks = ({ clock, runStatement }) =>
  runStatement(UNLOCK_TASKS, [addMinutes(clock.now(), -TASK_LOCK_MINUTES)]);

export const deleteFailedTasks = ({ clock, runStatement }) =>
  runStatement(DELETE_FAILED_TASKS, [addDays(clock.now(), -FAILED_TASK_RETENTION_DAYS)]);
