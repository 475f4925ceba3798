import { randomUUID } from 'node:crypto';
import { listOpenReports, resolveReport } from '@embossa/server/services/operator/moderation.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { addDocument, buildPdf } from '../../support/files.js';
import { createCompletedJob, createOfferedJob, createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { searchStoredData } from '../../support/storedData.js';

const ABUSIVE_TEXT = 'Something abusive';

const server = setUpServer();

// Each creates a target that contains ABUSIVE_TEXT.
const TARGET_FACTORIES = {
  async job() {
    const { client, notary, job } = await createOfferedJob(server, {
      job: { documentType: ABUSIVE_TEXT, notes: ABUSIVE_TEXT },
    });
    await server.runTasks();
    return { author: client, reporter: notary, target: job };
  },
  async profile() {
    const notary = await createNotary(server);
    const target = await readBody(notary.patch('/me', { bio: ABUSIVE_TEXT }));
    return { author: notary, reporter: await createClient(server), target };
  },
  async review() {
    const { client, notary, job } = await createCompletedJob(server);
    const review = { stars: 1, comment: ABUSIVE_TEXT };
    const target = await readBody(client.post(`/jobs/${job.id}/review`, review));
    return { author: client, reporter: notary, target };
  },
  async message() {
    const { client, notary, job } = await createScheduledJob(server);
    const document = await addDocument(notary, job, { bytes: buildPdf({ text: ABUSIVE_TEXT }) });
    const fields = { body: ABUSIVE_TEXT, attachmentId: document.id };
    const target = await sendMessage(await connectSocket(notary), job, fields);
    return { author: notary, reporter: client, target };
  },
};

async function createReport(targetType) {
  const { author, reporter, target } = await TARGET_FACTORIES[targetType]();
  const input = { targetType, targetId: target.id, reason: 'abuse' };
  return { author, report: await readBody(reporter.post('/reports', input)) };
}

describe.each(Object.keys(TARGET_FACTORIES))('a report of a %s', (targetType) => {
  test('is listed for the operator with its author and content', async () => {
    const { author } = await createReport(targetType);

    const [listed] = await listOpenReports(server.context);

    expect(listed.reportedUserId).toBe(author.id);
    expect(JSON.stringify(listed.content)).toContain(ABUSIVE_TEXT);
  });

  test('that is resolved with removeContent leaves no copy of the content', async () => {
    const { report } = await createReport(targetType);

    await resolveReport(server.context, report.id, { removeContent: true });

    expect(await searchStoredData(server, [ABUSIVE_TEXT])).toEqual([]);
  });

  test("is refused for a target that doesn't exist", async () => {
    const client = await createClient(server);

    await client
      .post('/reports', { targetType, targetId: randomUUID(), reason: 'spam' })
      .expect(404);
  });
});

describe('a report', () => {
  test('is mailed to the operator without its content', async () => {
    await createReport('profile');

    await server.runTasks();

    expect(server.inbox.listMessages(server.config.operator.email)).toMatchObject([
      { subject: 'A profile was reported', text: expect.not.stringContaining(ABUSIVE_TEXT) },
    ]);
  });

  test('that is dismissed leaves the list and keeps the content', async () => {
    const { author, report } = await createReport('profile');

    await resolveReport(server.context, report.id, {});

    expect(await listOpenReports(server.context)).toEqual([]);
    expect((await readBody(author.get('/me'))).bio).toBe(ABUSIVE_TEXT);
  });

  test('can still be resolved after its author deleted the account', async () => {
    const { author } = await createReport('profile');
    await author.delete('/me').expect(204);

    const [{ id }] = await listOpenReports(server.context);
    await resolveReport(server.context, id, { removeContent: true });

    expect(await listOpenReports(server.context)).toEqual([]);
  });
});
