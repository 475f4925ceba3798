import { readCaseFile, settleCase } from '@embossa/server/services/operator/cases.js';
import { readBody } from '../../support/actors.js';
import { addDocument } from '../../support/files.js';
import { createCompletedJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { searchStoredData } from '../../support/storedData.js';

const EVIDENCE = {
  body: 'Page 3 has no seal',
  filename: 'page-3.pdf',
  reason: 'A page was missed',
};

const server = setUpServer();

describe.each(['client', 'notary'])('when the %s of a disputed job is deleted', (role) => {
  let job;

  beforeEach(async () => {
    const scenario = await createCompletedJob(server);
    const account = scenario[role];
    job = scenario.job;
    await sendMessage(await connectSocket(account), job, { body: EVIDENCE.body });
    await addDocument(account, job, { filename: EVIDENCE.filename });
    await readBody(scenario.client.post(`/jobs/${job.id}/dispute`, { reason: EVIDENCE.reason }));
    await account.delete('/me', { forfeitPayouts: true }).expect(204);
  });

  test('the operator still has the chat, the files and the reason on day 29', async () => {
    server.clock.advanceBy({ days: 29 });
    await server.runSweeps();

    const { messages, documents, events } = await readCaseFile(server.context, job.id);

    expect({
      body: messages[0].body,
      filename: documents[0].name,
      reason: events.at(-1).note,
    }).toEqual(EVIDENCE);
  });

  test.each([
    ['after the ruling', () => settleCase(server.context, job.id, 'refund')],
    ['after 30 days with no ruling', () => server.clock.advanceBy({ days: 30 })],
  ])('the evidence is erased %s', async (description, endRetention) => {
    await endRetention();

    await server.runSweeps();

    expect(await searchStoredData(server, Object.values(EVIDENCE))).toEqual([]);
  });
});
