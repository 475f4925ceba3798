import { createChunkListener, encodeChunks } from '@embossa/server/database/eventChannel.js';
import { runTransaction } from '@embossa/server/database/transactions.js';
import fc from 'fast-check';
import { createClient } from '../../support/actors.js';
import { assertProperty } from '../../support/properties.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket } from '../../support/sockets.js';

const NOTIFY_MAX_BYTES = 7999;

// Long enough that chunk boundaries fall inside wide and escaped characters.
const longTexts = fc
  .tuple(
    fc.constantFrom('a', '"', '\\', '\n', '\u0001', '\u2028', '委', '😀', '\ud83d'),
    fc.nat(5000),
  )
  .map(([unit, count]) => unit.repeat(count));
const eventLists = fc.array(fc.record({ body: longTexts }), { minLength: 1, maxLength: 4 });

describe('chunks', () => {
  it('fit in a NOTIFY payload', () => {
    assertProperty(
      fc.property(eventLists, (events) => {
        const byteLengths = encodeChunks(events).map((chunk) => Buffer.byteLength(chunk));
        expect(Math.max(...byteLengths)).toBeLessThanOrEqual(NOTIFY_MAX_BYTES);
      }),
    );
  });

  it("decode to each transaction's events", () => {
    assertProperty(
      fc.property(fc.array(eventLists, { maxLength: 3 }), (transactions) => {
        const received = [];
        const receiveChunk = createChunkListener((events) => received.push(events));

        for (const chunk of transactions.flatMap(encodeChunks))
          receiveChunk(JSON.parse(chunk).data.packet[1]);

        expect(received).toEqual(transactions);
      }),
    );
  });
});

describe('an event', () => {
  const server = setUpServer();

  it('is not delivered if its transaction rolls back', async () => {
    const client = await createClient(server);
    const connection = await connectSocket(client);

    await runTransaction(server.context, (tx) => {
      tx.emitEvent({ name: 'job:status', userIds: [client.id], payload: { status: 'open' } });
      throw new Error('Rolled back');
    }).catch(() => {});

    await connection.flushEvents();
    expect(connection.events).toEqual([]);
  });
});
