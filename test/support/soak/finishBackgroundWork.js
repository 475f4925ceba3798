import { runSweeps } from '@embossa/dev/demo/index.js';
import { createDevDependencies } from '@embossa/dev/server/createDevServer.js';
import { readConfig } from '@embossa/server/config.js';
import { createServer } from '@embossa/server/createServer.js';
import { createSmsGateway } from '@embossa/server/providers/sms.js';
import { buildWorkerOptions } from '@embossa/server/tasks/worker.js';
import { runOnce } from 'graphile-worker';
import { createTestClock } from '../clock.js';

// Past task locks and payment attempts, then past the dispute period that delays payouts.
const CLOCK_STEPS = [{ minutes: 20 }, { days: 5 }];

const SKIP_RETRY_DELAYS = `
  SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at := now())`;

/** Runs the sweeps and retries of the coming days now. The deployment's processes must be stopped. */
export async function finishBackgroundWork({ settings }) {
  const config = readConfig({ ...settings, LOG_LEVEL: 'error' });
  const clock = createTestClock(Date.now());
  const { context, close } = await createServer({
    ...(await createDevDependencies(config, { clock })),
    sms: createSmsGateway(config.smsGatewayUrl),
  });
  try {
    for (const duration of CLOCK_STEPS) {
      clock.advanceBy(duration);
      await runSweeps(context);
      await context.sequelize.query(SKIP_RETRY_DELAYS);
      await runOnce(buildWorkerOptions(context));
    }
  } finally {
    await close();
  }
}
