import { PAGE_SIZE } from '@embossa/domain/limits.js';
import { listItems, listNotifications, listPages } from '../../support/accounts.js';
import { readBody } from '../../support/actors.js';
import { addDocument } from '../../support/files.js';
import { createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';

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
  for (const body of ['One', 'Two', 'Three']) await sendMessage(clientSocket, job, { body });
});

const markRead = (seq) => notarySocket.emit('chat:read', { jobId: job.id, seq });

const countUnread = async (actor) => (await readBody(actor.get('/me/counts'))).unreadMessageCount;

describe('the unread count', () => {
  test("counts only the other party's messages", async () => {
    expect([await countUnread(notary), await countUnread(client)]).toEqual([3, 0]);
  });

  test('falls as messages are read', async () => {
    await markRead(2);

    expect(await countUnread(notary)).toBe(1);
  });

  test("doesn't rise when an older receipt arrives late", async () => {
    await markRead(3);
    await markRead(1);

    expect(await countUnread(notary)).toBe(0);
  });

  test('includes a message sent after a receipt beyond the last seq', async () => {
    await markRead(99);
    await sendMessage(clientSocket, job);

    expect(await countUnread(notary)).toBe(1);
  });
});

describe('a read receipt', () => {
  test('reaches the sender live', async () => {
    await markRead(2);

    expect(await clientSocket.waitForEvent('chat:read')).toEqual({ jobId: job.id, seq: 2 });
  });

  test("comes with the sender's history", async () => {
    await markRead(2);

    expect((await readBody(client.get(`/jobs/${job.id}/messages`))).otherReadSeq).toBe(2);
  });
});

test('typing is relayed to the other party only', async () => {
  await clientSocket.emit('chat:typing', { jobId: job.id });

  expect(await notarySocket.waitForEvent('chat:typing')).toEqual({ jobId: job.id });
  await clientSocket.flushEvents();
  expect(clientSocket.listPayloads('chat:typing')).toEqual([]);
});

describe("a chat's notification", () => {
  test('is a single item for the latest message', async () => {
    expect(await listNotifications(notary, 'message')).toMatchObject([
      { title: 'Message from Maya', body: 'Three', jobId: job.id, isRead: false },
    ]);
  });

  test('is read once the chat is', async () => {
    await markRead(3);

    expect(await listNotifications(notary, 'message')).toMatchObject([{ isRead: true }]);
  });

  test("is read also when the reader's own reply is the last message", async () => {
    await sendMessage(notarySocket, job);

    await markRead(3);

    expect(await listNotifications(notary, 'message')).toMatchObject([{ isRead: true }]);
  });

  test('stays unread while a message is', async () => {
    await markRead(2);

    expect(await listNotifications(notary, 'message')).toMatchObject([{ isRead: false }]);
  });
});

describe('the chat list', () => {
  test('shows the other party, the last message and the unread count', async () => {
    expect(await listItems(notary, '/me/chats')).toMatchObject([
      { otherParty: { displayName: 'Maya' }, lastMessage: { body: 'Three' }, unreadCount: 3 },
    ]);
  });

  test("shows the last message's attachment", async () => {
    const document = await addDocument(client, job);
    await sendMessage(clientSocket, job, { body: '', attachmentId: document.id });

    const [chat] = await listItems(notary, '/me/chats');

    expect(chat.lastMessage.attachment).toEqual(document);
  });

  test('pages by latest activity', async () => {
    const laterJobIds = [];
    while (laterJobIds.length < PAGE_SIZE)
      laterJobIds.push((await createScheduledJob(server, { client })).job.id);
    await sendMessage(notarySocket, job);

    const pages = await listPages(client, '/me/chats');

    expect(pages).toHaveLength(2);
    expect(pages.flat().map(({ jobId }) => jobId)).toEqual([job.id, ...laterJobIds.toReversed()]);
  });
});
