import { jest } from '@jest/globals';
import { createCaller, createClient, readBody } from '../../support/actors.js';
import { createScheduledJob, publishJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { waitUntil } from '../../support/waitUntil.js';

const PHONE = '+15125550142';

const entries = [];
const server = setUpServer({
  logLevel: 'debug',
  logDestination: { write: (line) => entries.push(JSON.parse(line)) },
});
beforeEach(() => {
  entries.length = 0;
});

const waitForRequestLog = ({ headers }) =>
  waitUntil(() => entries.find(({ requestId }) => requestId === headers['x-request-id']));

describe('the log', () => {
  it("records a request under its response's X-Request-Id", async () => {
    const client = await createClient(server);
    const job = await publishJob(client);

    expect(await waitForRequestLog(await client.get(`/jobs/${job.id}`))).toMatchObject({
      method: 'GET',
      route: '/api/jobs/:id',
      status: 200,
      durationMs: expect.any(Number),
    });
  });

  it('holds no code, token, phone, street, coordinate or message', async () => {
    const guest = createCaller(server);
    await guest.post('/auth/codes', { phone: PHONE });
    const [code] = server.inbox.listMessages(PHONE)[0].text.match(/\d{6}/);
    const details = { phone: PHONE, code, role: 'client', displayName: 'Maya Chen' };
    const { token } = await readBody(guest.post('/auth/sign-up', details));
    const { client, job } = await createScheduledJob(server);
    await sendMessage(await connectSocket(client), job, { body: 'Gate code' });
    await server.runTasks();
    await waitForRequestLog(
      await createCaller(server, token).get('/jobs?lat=30.2437&lng=-97.7658'),
    );

    // A pid can equal a six-digit code.
    const text = JSON.stringify(entries.map(({ pid, ...entry }) => entry));
    const secrets = [token, client.token, '5125550142', 'Juniper', '30.2437', 'Gate code'];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    expect(text).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it("records a provider's error code and stack, but not its message", async () => {
    const error = Object.assign(new Error(`Rejected ${PHONE}`), { code: 'HTTP_403' });
    jest.spyOn(server.sms, 'send').mockRejectedValue(error);

    const response = await createCaller(server).post('/auth/codes', { phone: PHONE });
    const entry = await waitForRequestLog(response);

    expect(entry.err).toMatchObject({ type: 'UnavailableError', cause: { code: 'HTTP_403' } });
    expect(entry.err.cause.frames[0]).toContain('logs.test.js');
    expect(JSON.stringify(entry)).not.toContain(PHONE);
  });

  it("records a database error's table and constraint, but not its values", async () => {
    await createClient(server, { phone: PHONE });
    const duplicate = { role: 'client', displayName: 'Maya', phone: PHONE, createdAt: new Date() };
    const error = await server.models.User.create(duplicate).catch((rejection) => rejection);
    server.context.logger.error({ err: error }, 'insert failed');

    const { err } = entries.at(-1);
    expect(err).toMatchObject({ code: '23505', table: 'users', constraint: expect.any(String) });
    expect(JSON.stringify(err)).not.toContain(PHONE);
  });

  it('keeps the message of a programming error', () => {
    const message = "Cannot read properties of null (reading 'status')";
    server.context.logger.error({ err: new TypeError(message) }, 'task failed');
    expect(entries.at(-1).err).toMatchObject({ type: 'TypeError', message });
  });

  it.each([
    ['a bare error', new Error('1400 Juniper St')],
    ['an error with no log message', { err: new Error('1400 Juniper St') }],
    ['a message line that looks like a frame', new Error('Meet\n    at 1400 Juniper St')],
    ['a thrown string', { err: '1400 Juniper St' }],
  ])('omits the text of %s', (_, logged) => {
    server.context.logger.error(logged);
    expect(entries.at(-1).msg).toBe('unexpected error');
    expect(JSON.stringify(entries)).not.toContain('Juniper');
  });
});
