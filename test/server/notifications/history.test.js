import { PAGE_SIZE } from '@embossa/domain/limits.js';
import { runTransaction } from '@embossa/server/database/transactions.js';
import { createNotifications } from '@embossa/server/services/notifications/create.js';
import { listItems, listPages } from '../../support/accounts.js';
import { createClient, readBody } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';

const NOTIFICATION_COUNT = PAGE_SIZE + 5;

const server = setUpServer();

let client;

beforeEach(async () => {
  client = await createClient(server);
  const item = {
    userIds: [client.id],
    type: 'no_offers',
    title: 'No offers yet',
    body: 'Widen it.',
  };
  await runTransaction(server.context, (tx) =>
    createNotifications(tx, Array(NOTIFICATION_COUNT).fill(item)),
  );
});

const countUnread = async () => (await readBody(client.get('/me/counts'))).unreadNotificationCount;

test('notifications of the same instant page once each', async () => {
  const items = (await listPages(client, '/me/notifications')).flat();

  expect(items).toHaveLength(NOTIFICATION_COUNT);
  expect(new Set(items.map(({ id }) => id)).size).toBe(NOTIFICATION_COUNT);
});

test('marking one as read lowers the unread count by one', async () => {
  const [{ id }] = await listItems(client, '/me/notifications');

  await client.post('/me/notifications/read', { id }).expect(204);

  expect(await countUnread()).toBe(NOTIFICATION_COUNT - 1);
});

test('marking with no id reads them all', async () => {
  await client.post('/me/notifications/read').expect(204);

  expect(await countUnread()).toBe(0);
});

test("another user can't mark one as read", async () => {
  const [{ id }] = await listItems(client, '/me/notifications');
  const otherClient = await createClient(server);

  await otherClient.post('/me/notifications/read', { id });

  expect(await countUnread()).toBe(NOTIFICATION_COUNT);
});

test.each([
  [89, NOTIFICATION_COUNT],
  [91, 0],
])('after %i days the sweep leaves %i', async (days, expected) => {
  server.clock.advanceBy({ days });

  await server.runSweeps();

  expect(await server.models.Notification.count()).toBe(expected);
});
