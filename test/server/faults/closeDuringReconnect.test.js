import { AdapterPool } from '@embossa/server/sockets/adapterPool.js';
import { jest } from '@jest/globals';
import { terminateConnections } from '../../support/databaseFaults.js';
import { startTestServer } from '../../support/testServer.js';

const waitForReconnectionStart = () =>
  new Promise((resolve) => {
    jest.spyOn(AdapterPool.prototype, 'connect').mockImplementationOnce(function () {
      resolve();
      return this.connect();
    });
  });

describe('a server that is closed while its socket adapter reconnects', () => {
  it('ends every database connection', async () => {
    const server = await startTestServer({ logLevel: 'silent' });
    await Promise.all([
      waitForReconnectionStart(),
      terminateConnections(server.config.databaseUrl),
    ]);

    await server.close();

    expect(server.context.libraryPool.totalCount).toBe(0);
  });
});
