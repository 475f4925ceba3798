import { MESSAGE_MAX_LENGTH, PAGE_SIZE } from '@embossa/domain/limits.js';
import { listItems, listPages, openNewSession } from '../../support/accounts.js';
import { addDocument } from '../../support/files.js';
import { createScheduledJob, publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { buildMessageInput, connectSocket, sendMessage } from '../../support/sockets.js';

const server = setUpServer();

let client;
let notary;
let job;
let clientSocket;
let notarySocket;

beforeEach(async () => {
  ({ client, notary, job } = await createScheduledJob(server));
  clientSocket = await connectSocket(client);
  notarySocket = await connectSocket(notary);
});

const listHistory = () => listItems(notary, `/jobs/${job.id}/messages?after=0`);

const buildRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const listSeqs = (messages) => messages.map(({ seq }) => seq);

describe('a message', () => {
  test('reaches the other party live, as it is stored', async () => {
    const message = await sendMessage(clientSocket, job, { body: 'Gate code $1 is <b>4417</b>' });

    expect(message).toMatchObject({
      seq: 1,
      senderId: client.id,
      body: 'Gate code $1 is <b>4417</b>',
    });
    expect(await notarySocket.waitForEvent('message:new')).toEqual(message);
    expect(await listHistory()).toEqual([message]);
  });

  test("reaches the sender's other device", async () => {
    const otherDevice = await connectSocket(await openNewSession(client));

    const message = await sendMessage(clientSocket, job);

    expect(await otherDevice.waitForEvent('message:new')).toEqual(message);
  });

  test('of 2,000 emoji arrives whole', async () => {
    const body = '🖋'.repeat(MESSAGE_MAX_LENGTH);

    await sendMessage(clientSocket, job, { body });

    expect((await notarySocket.waitForEvent('message:new')).body).toBe(body);
  });

  test.each([
    ['blank', ' \n', 'Write a message or attach a file.'],
    ['too long', 'a'.repeat(MESSAGE_MAX_LENGTH + 1), 'Use 2,000 characters or fewer.'],
  ])('that is %s is refused without using a seq', async (description, body, expected) => {
    const { error } = await clientSocket.emit('message:send', buildMessageInput(job, { body }));

    expect(error.fields).toEqual({ body: expected });
    expect((await sendMessage(clientSocket, job)).seq).toBe(1);
  });

  test("can be just one of the job's documents", async () => {
    const document = await addDocument(client, job);

    await sendMessage(clientSocket, job, { body: undefined, attachmentId: document.id });

    expect((await notarySocket.waitForEvent('message:new')).attachment).toEqual(document);
    expect(await listHistory()).toMatchObject([{ body: '', attachment: document }]);
  });

  test("can't attach a document of another job", async () => {
    const document = await addDocument(client, await publishJob(client));

    await expect(sendMessage(clientSocket, job, { attachmentId: document.id })).rejects.toThrow(
      "isn't one of this job's documents",
    );
  });

  test("can't reuse the id of the other party's message", async () => {
    const { id } = await sendMessage(clientSocket, job);

    await expect(sendMessage(notarySocket, job, { id })).rejects.toThrow('duplicate_id');
  });
});

describe('a retry', () => {
  test('after the socket dropped between the save and the answer stores one message', async () => {
    const input = buildMessageInput(job);
    clientSocket.socket.emit('message:send', input);
    const stored = await notarySocket.waitForEvent('message:new');
    clientSocket.socket.disconnect();

    const retried = await sendMessage(await connectSocket(client), job, input);

    expect(retried).toEqual(stored);
    expect(await listHistory()).toEqual([stored]);
  });

  test('that overlaps the first attempt stores one message', async () => {
    const input = buildMessageInput(job);
    const connections = [clientSocket, await connectSocket(client)];

    await Promise.all(connections.map((connection) => sendMessage(connection, job, input)));

    expect(await listHistory()).toHaveLength(1);
  });

  test('of a partly sent queue of ten, followed by one more, gives eleven in order', async () => {
    const inputs = buildRange(1, 11).map((number) => buildMessageInput(job, { body: `${number}` }));
    for (const input of inputs.slice(0, 4)) await sendMessage(clientSocket, job, input);
    clientSocket.socket.disconnect();

    const reconnected = await connectSocket(client);
    for (const input of inputs) await sendMessage(reconnected, job, input);

    expect(await listHistory()).toMatchObject(inputs);
  });
});

test('messages sent by both parties at once get consecutive seq numbers', async () => {
  await Promise.all(
    buildRange(1, 12).map((number) => sendMessage(number % 2 ? clientSocket : notarySocket, job)),
  );

  expect(listSeqs(await listHistory())).toEqual(buildRange(1, 12));
});

describe('history', () => {
  const LAST_SEQ = PAGE_SIZE + 3;

  const listSeqPages = async (query) =>
    (await listPages(notary, `/jobs/${job.id}/messages`, query)).map(listSeqs);

  beforeEach(() => Promise.all(buildRange(1, LAST_SEQ).map(() => sendMessage(clientSocket, job))));

  test('pages backward from the newest message', async () => {
    expect(await listSeqPages()).toEqual([buildRange(4, LAST_SEQ).toReversed(), [3, 2, 1]]);
  });

  test('pages forward from the seq given as "after"', async () => {
    expect(await listSeqPages({ after: 2 })).toEqual([buildRange(3, LAST_SEQ - 1), [LAST_SEQ]]);
  });

  test('is empty after the last seq', async () => {
    expect(await listSeqPages({ after: LAST_SEQ })).toEqual([[]]);
  });
});
