import { rm } from 'node:fs/promises';
import { addDays, addHours, hasPassed } from '@embossa/domain/instants.js';
import { ApiError } from '@embossa/server/errors.js';
import { createFileStorage } from '@embossa/server/services/files/storage.js';
import { HOURLY_SWEEPS, MINUTELY_SWEEPS } from '@embossa/server/tasks/sweeps.js';
import pMap from 'p-map';
import { ensureAccounts } from './accounts.js';
import { listCurrentScenarios } from './currentScenarios.js';
import { listPastScenarios } from './pastScenarios.js';
import { playScenario } from './playScenario.js';

const REFRESH_INTERVAL_DAYS = 2;
const UNREAD_NOTIFICATION_HOURS = 3;
const SCENARIO_CONCURRENCY = 4;

const DISCARD_QUEUED_TASKS =
  'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))';

const LIST_DATA_TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name
  FROM pg_tables WHERE schemaname IN ('public', 'stand_in') AND tablename <> 'migrations'`;

export async function runSweeps(context) {
  for (const sweep of Object.values({ ...MINUTELY_SWEEPS, ...HOURLY_SWEEPS })) await sweep(context);
}

async function readLastSeedTime({ sequelize }) {
  await sequelize.query(
    'CREATE TABLE IF NOT EXISTS stand_in.seeds ("seededAt" timestamptz NOT NULL)',
  );
  return (await sequelize.query('SELECT max("seededAt") FROM stand_in.seeds', { plain: true })).max;
}

// Backdated events must not reach the inbox or the bell as news.
async function discardBacklog({ sequelize }, now) {
  await sequelize.query(DISCARD_QUEUED_TASKS);
  await sequelize.query(
    `DELETE FROM notifications WHERE type IN ('payout_paid', 'expired') AND "createdAt" >= $1`,
    { bind: [now] },
  );
  await sequelize.query('UPDATE payouts SET "paidAt" = "payableAt" WHERE "paidAt" >= $1', {
    bind: [now],
  });
  await sequelize.query(
    'UPDATE notifications SET "readAt" = "createdAt" WHERE "readAt" IS NULL AND "createdAt" < $1',
    {
      bind: [addHours(now, -UNREAD_NOTIFICATION_HOURS)],
    },
  );
}

/** Seeds an empty database. Later it adds a new set of current jobs whenever the last set is stale. */
export async function refreshDemo(context) {
  const now = context.clock.now();
  const lastSeedTime = await readLastSeedTime(context);
  if (lastSeedTime && !hasPassed(addDays(lastSeedTime, REFRESH_INTERVAL_DAYS), now)) return;

  const users = await ensureAccounts(context);
  const hasEarlierJobs = (await context.models.Job.count()) > 0;
  const playOrSkip = (scenario) =>
    playScenario(context, users, scenario).catch((error) => {
      // Changes made by hand, or an interrupted seeding, can make the server refuse a scenario.
      if (!hasEarlierJobs || !(error instanceof ApiError)) throw error;
    });
  if (!lastSeedTime)
    await pMap(listPastScenarios(now), playOrSkip, { concurrency: SCENARIO_CONCURRENCY });
  for (const scenario of listCurrentScenarios(now)) await playOrSkip(scenario);
  await runSweeps(context);
  await discardBacklog(context, now);
  await context.sequelize.query('INSERT INTO stand_in.seeds VALUES ($1)', { bind: [now] });
}

export async function clearDemo({ config, realtime, sequelize }) {
  const [tables] = await sequelize.query(LIST_DATA_TABLES);
  // One statement, so that foreign keys are checked only at its end. TRUNCATE is far slower here.
  await sequelize.query(
    `WITH ${tables.map(({ name }, index) => `deleted${index} AS (DELETE FROM ${name})`)} SELECT`,
  );
  await sequelize.query(DISCARD_QUEUED_TASKS);
  realtime.io.local.disconnectSockets(true);
  await rm(config.filesDirectory, { recursive: true, force: true });
  await createFileStorage(config.filesDirectory);
}
