import { RequestError } from '@embossa/mobile/api/client.js';
import { createOutbox } from '@embossa/mobile/utils/outbox.js';
import { createUserStorage } from '@embossa/mobile/utils/userStorage.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

function openOutbox(connection, onSend) {
  return createOutbox({
    storage: createUserStorage('user'),
    canSend: () => connection.isUp,
    sendMessage: async ({ id }) => onSend(id),
  });
}

beforeEach(() => AsyncStorage.clear());

test("a refused message is marked failed and doesn't block the next", async () => {
  const outbox = openOutbox({ isUp: true }, (id) => {
    if (id === 'refused')
      throw new RequestError(422, { error: { message: 'That file was removed.' } });
  });

  await outbox.enqueueMessage({ id: 'refused' });
  await outbox.enqueueMessage({ id: 'next' });

  expect(outbox.getMessages()).toEqual([{ id: 'refused', failure: 'That file was removed.' }]);
});

test('a message that is rate limited is sent again later', async () => {
  jest.useFakeTimers();
  const onSend = jest.fn().mockRejectedValueOnce(new RequestError(429));
  const outbox = openOutbox({ isUp: true }, onSend);
  await outbox.enqueueMessage({ id: 'limited' });

  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();

  expect(onSend.mock.calls).toEqual([['limited'], ['limited']]);
});

test('messages leave once each and in order across any disconnects and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom('write', 'toggleConnection', 'restart'), { maxLength: 30 }),
    async (operations) => {
      await AsyncStorage.clear();
      const connection = { isUp: false };
      const writtenIds = [];
      const sentIds = [];
      const recordSend = (id) => sentIds.push(id);
      let outbox = openOutbox(connection, recordSend);

      for (const [id, operation] of operations.entries()) {
        if (operation === 'toggleConnection') connection.isUp = !connection.isUp;
        if (operation === 'restart') outbox = openOutbox(connection, recordSend);
        if (operation === 'write') {
          writtenIds.push(id);
          await outbox.enqueueMessage({ id });
        }
      }
      connection.isUp = true;
      await outbox.flushMessages();

      expect(sentIds).toEqual(writtenIds);
    },
  );

  await fc.assert(property, { seed: 20270108 });
});
