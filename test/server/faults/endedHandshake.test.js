import { once } from 'node:events';
import net from 'node:net';
import { connectDatabase } from '@embossa/server/database/connect.js';
import { createLogger } from '@embossa/server/logger.js';
import { convertToApiError } from '@embossa/server/middleware/errorHandler.js';

function encodeBackendMessage(type, body) {
  const header = Buffer.from(`${type}\0\0\0\0`);
  header.writeInt32BE(4 + body.length, 1);
  return Buffer.concat([header, Buffer.from(body)]);
}

// What a client reads at once if PostgreSQL is stopped just as it accepts the connection:
// AuthenticationOk, ReadyForQuery and a fatal ErrorResponse.
const ENDED_HANDSHAKE = Buffer.concat([
  encodeBackendMessage('R', '\0\0\0\0'),
  encodeBackendMessage('Z', 'I'),
  encodeBackendMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0'),
]);

const postgresStandIn = net.createServer((socket) => {
  socket.on('error', () => {}).once('data', () => socket.end(ENDED_HANDSHAKE));
});
let database;

beforeAll(async () => {
  await once(postgresStandIn.listen(0, '127.0.0.1'), 'listening');
  const databaseUrl = `postgres://embossa@127.0.0.1:${postgresStandIn.address().port}/embossa`;
  database = connectDatabase(databaseUrl, createLogger('silent'));
});
afterAll(async () => {
  await database.closeDatabase();
  await once(postgresStandIn.close(), 'close');
});

describe('a connection that PostgreSQL ends as it opens', () => {
  it.each([
    ['a model', () => database.models.User.count()],
    ['a prepared statement', () => database.runStatement({ name: 'one', text: 'SELECT 1' })],
    ['a library', () => database.libraryPool.query('SELECT 1')],
  ])('fails the query of %s with 503 instead of ending the process', async (_, runQuery) => {
    expect(await runQuery().catch(convertToApiError)).toMatchObject({ status: 503 });
  });
});
