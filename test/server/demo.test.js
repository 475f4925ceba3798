import { refreshDemo } from '@embossa/dev/demo/index.js';
import { STATUS_LABELS } from '@embossa/domain/catalog.js';
import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { setUpServer } from '../support/serverSuite.js';

const server = setUpServer();

async function countComingJobs(status) {
  const jobs = await server.models.Job.findAll({ where: { status } });
  return jobs.filter(({ windowStart }) => windowStart > server.clock.now()).length;
}

describe('the demo data', () => {
  beforeEach(() => refreshDemo(server.context));

  test('has jobs in every status', async () => {
    const groups = await server.models.Job.count({ group: ['status'] });

    expect(groups.map(({ status }) => status).sort()).toEqual(Object.keys(STATUS_LABELS).sort());
  });

  test('passes the audit', async () => {
    expect(await auditLedger(server.context)).toEqual([]);
  });

  test('is not seeded again on a restart the same day', async () => {
    const jobCount = await server.models.Job.count();

    await refreshDemo(server.context);

    expect(await server.models.Job.count()).toBe(jobCount);
  });

  test('has open and scheduled jobs ahead when started a week later', async () => {
    server.clock.advanceBy({ days: 7 });

    await refreshDemo(server.context);

    expect(await countComingJobs('open')).toBeGreaterThanOrEqual(6);
    expect(await countComingJobs('scheduled')).toBe(2);
  });
});

test.each(['2027-03-14T06:05:00Z', '2027-11-07T04:55:00Z'])(
  'the demo seeds around midnight and a clock change, at %s',
  async (instant) => {
    server.clock.setTime(instant);

    await refreshDemo(server.context);

    expect(await countComingJobs('scheduled')).toBe(2);
  },
);
