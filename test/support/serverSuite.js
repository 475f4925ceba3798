import { clearDemo } from '@embossa/dev/demo/index.js';
import { jest } from '@jest/globals';
import { START_TIME, startTestServer } from './testServer.js';

/** One server for the calling test file. Each test starts with no data, at START_TIME. */
export function setUpServer(configOverrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(configOverrides));
  });
  beforeEach(() => server.clock.setTime(START_TIME));
  afterEach(async () => {
    jest.restoreAllMocks();
    server.inbox.clearMessages();
    await clearDemo(server.context);
  });
  afterAll(() => server.close());
  return server;
}
