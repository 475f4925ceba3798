import { listItems, openNewSession } from '../../support/accounts.js';
import { uploadDocument } from '../../support/files.js';
import { createCompletedJob, createOfferedJob, createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';

const server = setUpServer();

test.each([
  ['client', 'wrong_state'],
  ['notary', 'forbidden'],
])("the %s can't send a message before acceptance", async (role, expectedCode) => {
  const scenario = await createOfferedJob(server);
  const connection = await connectSocket(scenario[role]);

  await expect(sendMessage(connection, scenario.job)).rejects.toThrow(expectedCode);
});

test('a chat is open in the last hour of the 30 days after completion', async () => {
  const { client, job } = await createCompletedJob(server);
  server.clock.advanceBy({ days: 29, hours: 23 });

  expect((await sendMessage(await connectSocket(client), job)).seq).toBe(1);
});

describe.each([
  {
    state: '30 days after completion',
    createJob: createCompletedJob,
    closeChat: () => server.clock.advanceBy({ days: 30 }),
    reason: 'This job was completed over 30 days ago.',
  },
  {
    state: 'of a cancelled job',
    createJob: createScheduledJob,
    closeChat: ({ client, job }) => client.post(`/jobs/${job.id}/cancel`).expect(200),
    reason: 'This job is cancelled.',
  },
])('a chat $state', ({ createJob, closeChat, reason }) => {
  let notary;
  let job;
  let earlierMessage;
  let connection;

  beforeEach(async () => {
    const scenario = await createJob(server);
    job = scenario.job;
    earlierMessage = await sendMessage(await connectSocket(scenario.notary), job);
    await closeChat(scenario);
    notary = await openNewSession(scenario.notary);
    connection = await connectSocket(notary);
  });

  test('refuses a message with the reason', async () => {
    await expect(sendMessage(connection, job)).rejects.toThrow(reason);
  });

  test('refuses typing', async () => {
    const { error } = await connection.emit('chat:typing', { jobId: job.id });

    expect(error.message).toBe(reason);
  });

  test('refuses a file', async () => {
    await uploadDocument(notary, job).expect(409);
  });

  test('stays readable', async () => {
    expect(await listItems(notary, `/jobs/${job.id}/messages`)).toEqual([earlierMessage]);
  });

  test('still confirms the retry of a message that was stored', async () => {
    expect(await sendMessage(connection, job, { id: earlierMessage.id })).toEqual(earlierMessage);
  });
});
