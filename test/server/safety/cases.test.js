import { getAbandonmentTime } from '@embossa/domain/deadlines.js';
import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { listCases, settleCase } from '@embossa/server/services/operator/cases.js';
import { readBody } from '../../support/actors.js';
import { createCompletedJob, createStartedJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const CASE_FACTORIES = {
  async disputed() {
    const { client, job } = await createCompletedJob(server);
    await readBody(client.post(`/jobs/${job.id}/dispute`, { reason: 'A page was missed.' }));
    return { client, job };
  },
  async left_in_progress() {
    const { client, job } = await createStartedJob(server);
    server.clock.setTime(getAbandonmentTime(job));
    await server.runSweeps();
    return { client, job };
  },
};

describe.each(Object.keys(CASE_FACTORIES))('a %s case', (caseType) => {
  let client;
  let job;

  beforeEach(async () => {
    ({ client, job } = await CASE_FACTORIES[caseType]());
  });

  test('is listed', async () => {
    expect(await listCases(server.context)).toMatchObject([{ jobId: job.id, case: caseType }]);
  });

  test.each([
    ['charge', { status: 'captured', refundedCents: 0 }],
    ['refund', { status: 'refunded', refundedCents: 8800 }],
  ])('settled with "%s" ends with a payment of %j', async (ruling, expected) => {
    await settleCase(server.context, job.id, ruling);

    expect((await readJob(client, job)).payment).toMatchObject(expected);
    expect(await auditLedger(server.context)).toEqual([]);
  });

  test("can't be settled twice", async () => {
    await settleCase(server.context, job.id, 'charge');

    await expect(settleCase(server.context, job.id, 'refund')).rejects.toThrow('neither disputed');
  });
});

test("a signing that is still under way can't be settled", async () => {
  const { job } = await createStartedJob(server);

  await expect(settleCase(server.context, job.id, 'charge')).rejects.toThrow('neither disputed');
});
