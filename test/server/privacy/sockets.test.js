import { SOCKET_EVENTS } from '@embossa/server/sockets/events.js';
import { readBody } from '../../support/actors.js';
import { addDocument } from '../../support/files.js';
import { createPrivateScheduledJob } from '../../support/privateJob.js';
import { setUpServer } from '../../support/serverSuite.js';
import { buildMessageInput, connectSocket, sendMessage } from '../../support/sockets.js';

const JOB_EVENT_NAMES = Object.keys(SOCKET_EVENTS).filter((name) => name !== 'presence:update');

const server = setUpServer();

test("a guest can't open a socket", async () => {
  await expect(connectSocket({ server })).rejects.toMatchObject({ data: { status: 401 } });
});

describe.each(['otherClient', 'otherNotary', 'declinedNotary'])('%s', (outsiderName) => {
  let scenario;
  let outsider;

  beforeEach(async () => {
    scenario = await createPrivateScheduledJob(server);
    outsider = await connectSocket(scenario[outsiderName]);
  });

  test('receives no event while the parties chat, share a file and finish the job', async () => {
    const { client, notary, job } = scenario;
    const clientSocket = await connectSocket(client);
    const notarySocket = await connectSocket(notary);

    const document = await addDocument(notary, job);
    await notarySocket.emit('chat:typing', { jobId: job.id });
    await notarySocket.emit('chat:read', { jobId: job.id, seq: 1 });
    await sendMessage(notarySocket, job, { attachmentId: document.id });
    await readBody(notary.post(`/jobs/${job.id}/start`));
    await readBody(notary.post(`/jobs/${job.id}/complete`, { journalEntries: 1 }));
    await clientSocket.waitForEvent('job:status', ({ status }) => status === 'completed');

    await outsider.flushEvents();
    expect(outsider.events).toEqual([]);
  });

  test("is refused every event that names the parties' job", async () => {
    const payload = buildMessageInput(scenario.job, { seq: 1 });

    const errorStatuses = {};
    for (const name of JOB_EVENT_NAMES)
      errorStatuses[name] = (await outsider.emit(name, payload)).error?.status;

    expect(errorStatuses).toEqual({ 'message:send': 403, 'chat:read': 404, 'chat:typing': 404 });
  });

  test("can't read a message by sending its id again", async () => {
    const { job, message } = scenario;

    await expect(sendMessage(outsider, job, { id: message.id })).rejects.toThrow('forbidden');
  });
});
