import { MessageType } from 'socket.io-adapter';

// Socket events are sent with NOTIFY inside the transaction that causes them, so they commit with it
// and arrive in commit order. @socket.io/postgres-adapter receives them, but can't send them that way.

const ADAPTER_CHANNEL = 'socket.io#/';
const ADAPTER_ENVELOPE = { uid: 'emitter', nsp: '/', type: MessageType.SERVER_SIDE_EMIT };

// With its envelope, a chunk must stay under NOTIFY's limit of 8,000 bytes.
const CHUNK_LENGTH = 7800;

/** The server-side event that the adapter emits for each chunk. */
export const CHUNK_EVENT = 'chunk';

/** Returns the NOTIFY payloads that carry `events`, in the order to send them. */
export function encodeChunks(events) {
  // Base64 takes one byte a character, and needs no escaping in JSON or in an SQL array.
  const encoded = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(encoded.length / CHUNK_LENGTH);
  return Array.from({ length: count }, (_, index) => {
    const text = encoded.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    const packet = [CHUNK_EVENT, { index, count, text }];
    return JSON.stringify({ ...ADAPTER_ENVELOPE, data: { packet } });
  });
}

const decodeEvents = (texts) => JSON.parse(Buffer.from(texts.join(''), 'base64').toString());

/** The SQL expression that sends `payloadsSql`, a text[] expression holding a result of encodeChunks. */
export const buildNotifySql = (payloadsSql) =>
  `(SELECT count(pg_notify('${ADAPTER_CHANNEL}', payload)) FROM unnest(${payloadsSql}) payload)`;

/** Returns a CHUNK_EVENT listener. PostgreSQL never interleaves the chunks of two transactions. */
export function createChunkListener(onEvents) {
  let texts = [];
  return ({ index, count, text }) => {
    if (index === 0) texts = [];
    texts.push(text);
    if (texts.length === count) onEvents(decodeEvents(texts.splice(0)));
  };
}
