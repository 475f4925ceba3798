import { MessageType } from 'socket.io-adapter';

// Socket events are sent with NOTIFY inside the transaction that causes them, so they commit with it
// and arrive in commit order. @socket.io/postgres-adapter receives them, but can't send them that way.

const ADAPTER_CHANNEL = 'socket.io#/';
const ADAPTER_ENVELOPE = { uid: 'emitter', nsp: '/', type: MessageType.SERVER_SIDE_EMIT };

// A NOTIFY payload must be under 8,000 bytes, and a code point takes at most 4.
const CHUNK_PATTERN = /.{1,1950}/gsu;

/** The server-side event that the adapter emits for each chunk. */
export const CHUNK_EVENT = 'chunk';

/** Returns the NOTIFY payloads that carry `events`, in the order to send them. */
export const encodeChunks = (events) =>
  JSON.stringify(events)
    .match(CHUNK_PATTERN)
    .map((text, index, { length: count }) =>
      JSON.stringify({
        ...ADAPTER_ENVELOPE,
        data: { packet: [CHUNK_EVENT, { index, count, text }] },
      }),
    );

/** The SQL expression that sends `payloadsSql`, a text[] expression holding a result of encodeChunks. */
export const buildNotifySql = (payloadsSql) =>
  `(SELECT count(pg_notify('${ADAPTER_CHANNEL}', payload)) FROM unnest(${payloadsSql}) payload)`;

/** Returns a CHUNK_EVENT listener. PostgreSQL never interleaves the chunks of two transactions. */
export function createChunkListener(onEvents) {
  let texts = [];
  return ({ index, count, text }) => {
    if (index === 0) texts = [];
    texts.push(text);
    if (texts.length === count) onEvents(JSON.parse(texts.splice(0).join('')));
  };
}
