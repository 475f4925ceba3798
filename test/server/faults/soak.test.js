import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setUpDeployment } from '../../support/production/deployment.js';
import { finishBackgroundWork } from '../../support/soak/finishBackgroundWork.js';
import { runSoak } from '../../support/soak/runSoak.js';

const JOB_COUNT = Number(process.env.SOAK_JOB_COUNT ?? 45);
const TIMEOUT_MS = 180_000 + 2000 * JOB_COUNT;

const deployment = setUpDeployment();

const listValues = async (text) =>
  (await deployment.runSql(text)).map((row) => Object.values(row)[0]).sort();

describe(`${JOB_COUNT} jobs with servers killed, connections cut and providers failing`, () => {
  let soak;
  let shutdownExitCodes;

  beforeAll(async () => {
    soak = await runSoak(deployment, JOB_COUNT);
    shutdownExitCodes = await Promise.all(soak.processes.map(({ stop }) => stop('SIGTERM')));
    await finishBackgroundWork(deployment);
  }, TIMEOUT_MS);

  const mapRecords = (getValue) => soak.records.map(getValue).filter(Boolean).sort();

  it('crash no process', () => {
    expect(soak.crashReports).toEqual([]);
  });

  it('leave both processes able to shut down cleanly', () => {
    expect(shutdownExitCodes).toEqual([0, 0]);
  });

  it.each([
    ['job', 'jobs'],
    ['offer', 'offers'],
    ['document', 'shared_docs'],
    ['message', 'messages'],
  ])('store every acknowledged %s, and no other', async (resourceName, tableName) => {
    expect(await listValues(`SELECT id FROM ${tableName}`)).toEqual(
      mapRecords((record) => record[resourceName]?.id),
    );
  });

  it('keep the file of every document', async () => {
    const fileNames = await readdir(join(deployment.settings.FILES_DIRECTORY, 'documents'));
    expect(fileNames.map((name) => `documents/${name}`)).toEqual(
      expect.arrayContaining(await listValues('SELECT "filePath" FROM shared_docs')),
    );
  });

  it('store each step of each timeline once, in order', async () => {
    const timelines = await listValues(`
      SELECT "jobId" || ' ' || string_agg(type, ' ' ORDER BY id) FROM job_events
      WHERE type IN ('posted', 'offer_received', 'started', 'completed', 'reviewed', 'cancelled')
      GROUP BY "jobId"`);
    const endings = { completed: 'started completed reviewed', cancelled: 'cancelled' };
    expect(timelines).toEqual(
      mapRecords(({ job, plan }) => `${job.id} posted offer_received ${endings[plan.status]}`),
    );
  });

  it('charge each client what the ending requires, once', async () => {
    const charges = await listValues(`
      SELECT concat(p."jobId", ' ', h."capturedCents" - h."refundedCents")
      FROM stand_in.holds h LEFT JOIN payments p ON p."providerIntentId" = h.id
      WHERE h."capturedCents" > 0`);
    expect(charges).toEqual(
      mapRecords(({ job, plan }) => plan.chargeCents && `${job.id} ${plan.chargeCents}`),
    );
  });

  it('leave no hold or open sheet at the provider', async () => {
    const text = `SELECT id FROM stand_in.holds WHERE status IN ('pending', 'held')`;
    expect(await listValues(text)).toEqual([]);
  });

  it('pay out each completed job once', async () => {
    expect(await listValues('SELECT "amountCents" FROM stand_in.transfers')).toEqual(
      mapRecords(({ offer, plan }) => plan.status === 'completed' && offer.priceCents),
    );
  });

  it('announce no job to a notary twice', async () => {
    const repeatedJobIds = await listValues(`
      SELECT "jobId" FROM notifications WHERE type = 'new_job'
      GROUP BY "jobId", "userId" HAVING count(*) > 1`);
    expect(repeatedJobIds).toEqual([]);
  });

  it('text the notary about every accepted offer', async () => {
    const expectedTexts = await deployment.runSql(`
      SELECT u.phone, concat('Embossa: ', n.title, '. ', n.body) AS text, count(*)::int
      FROM notifications n JOIN users u ON u.id = n."userId"
      WHERE n.type = 'scheduled' AND u.role = 'notary' GROUP BY 1, 2`);
    const countReceived = ({ phone, text }) =>
      deployment.smsGateway.requests.filter(
        ({ query }) => query.to === phone && query.text === text,
      ).length;

    expect(expectedTexts).not.toEqual([]);
    expect(expectedTexts.filter((expected) => countReceived(expected) < expected.count)).toEqual(
      [],
    );
  });

  it('send no text twice', async () => {
    const sentIds = await listValues(
      'SELECT id FROM notifications WHERE "alertSentAt" IS NOT NULL',
    );
    const alerts = deployment.smsGateway.requests.filter(({ query }) =>
      query.text.startsWith('Embossa: '),
    );
    expect(alerts.length).toBe(sentIds.length);
  });

  it('finish every queued task', async () => {
    // A sweep has one attempt, because the next sweep does the work of a failed one.
    const text = 'SELECT task_identifier FROM graphile_worker.jobs WHERE max_attempts > 1';
    expect(await listValues(text)).toEqual([]);
  });

  it('pass the audit', async () => {
    const { stdout } = await deployment.runScript(['server/admin/index.js', 'audit']);
    expect(JSON.parse(stdout).differences).toEqual([]);
  });
});
