import { hash } from 'node:crypto';
import { DEFAULT_RATE_LIMITS } from '@embossa/server/config.js';
import { jest } from '@jest/globals';
import { requestCode } from '../../support/accounts.js';
import { createCaller, createClient, generatePhone } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';
import { searchStoredData } from '../../support/storedData.js';

const { codeSendsPerRecipient, codeFailuresPerRecipient } = DEFAULT_RATE_LIMITS;
const ADDRESS_LIMIT = { points: 12, duration: 3600 };

const server = setUpServer({
  logLevel: 'silent',
  rateLimits: { codeSendsPerAddress: ADDRESS_LIMIT, codeFailuresPerAddress: ADDRESS_LIMIT },
});

const sendCode = (phone) => createCaller(server).post('/auth/codes', { phone });

const signIn = (phone, code) => createCaller(server).post('/auth/sign-in', { phone, code });

const buildWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function submitWrongCodes(phone, code, count) {
  for (let index = 0; index < count; index += 1)
    await signIn(phone, buildWrongCode(code)).expect(422);
}

let phone;
let code;

beforeEach(async () => {
  ({ phone } = await createClient(server));
  code = await requestCode(server, { phone });
});

describe('a code', () => {
  test('works after 9 minutes', async () => {
    server.clock.advanceBy({ minutes: 9 });

    await signIn(phone, code).expect(200);
  });

  test('expires after 10 minutes', async () => {
    server.clock.advanceBy({ minutes: 10 });

    const { body } = await signIn(phone, code).expect(422);

    expect(body.error.fields.code).toMatch(/no longer valid/);
  });

  test('works once, also when submitted in parallel', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => signIn(phone, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('works on the fifth try', async () => {
    await submitWrongCodes(phone, code, 4);

    await signIn(phone, code).expect(200);
  });

  test('is refused on the sixth try', async () => {
    await submitWrongCodes(phone, code, 5);

    await signIn(phone, code).expect(422);
  });

  test("doesn't work for another recipient", async () => {
    const other = await createClient(server);

    await signIn(other.phone, code).expect(422);
  });

  test('is stored neither in the clear nor as an unkeyed hash', async () => {
    const encodings = [`"${code}"`, hash('sha256', code), hash('sha256', `${phone}:${code}`)];

    expect(await searchStoredData(server, encodings)).toEqual([]);
  });

  test("doesn't verify under another secret key", async () => {
    jest.replaceProperty(server.config, 'secretKey', 'another key');

    await signIn(phone, code).expect(422);
  });

  test('is deleted once it has expired', async () => {
    server.clock.advanceBy({ minutes: 10 });

    await server.runSweeps();

    expect(await server.models.VerificationCode.count()).toBe(0);
  });
});

describe('sending', () => {
  test('is limited per recipient, however the number is typed', async () => {
    for (let count = 1; count < codeSendsPerRecipient.points; count += 1)
      await sendCode(phone).expect(202);

    const { headers } = await sendCode(phone.replace('+1', '')).expect(429);

    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    expect(server.inbox.listMessages(phone)).toHaveLength(codeSendsPerRecipient.points);
  });

  test('is limited per network address', async () => {
    for (let count = 1; count < ADDRESS_LIMIT.points; count += 1)
      await sendCode(generatePhone()).expect(202);

    await sendCode(generatePhone()).expect(429);
  });

  test('is refused for a number outside the US', async () => {
    const { body } = await sendCode('+1 416 555 0142').expect(422);

    expect(body.error.fields.phone).toMatch(/US mobile number/);
  });

  test('answers 503 when the SMS gateway fails', async () => {
    jest.spyOn(server.sms, 'send').mockRejectedValue(new Error('gateway unreachable'));

    await sendCode(phone).expect(503);
  });

  test("doesn't store a number that has no account", async () => {
    const unknownPhone = generatePhone();

    await sendCode(unknownPhone).expect(202);

    expect(await searchStoredData(server, [unknownPhone.slice(2)])).toEqual([]);
  });
});

describe('guessing', () => {
  test('is limited per recipient, and a resend keeps the count', async () => {
    await submitWrongCodes(phone, code, codeFailuresPerRecipient.points);

    await signIn(phone, await requestCode(server, { phone })).expect(429);
  });

  test('is limited per network address', async () => {
    for (let count = 0; count < ADDRESS_LIMIT.points; count += 1)
      await submitWrongCodes(generatePhone(), code, 1);

    await signIn(phone, code).expect(429);
  });

  test("doesn't count a right code", async () => {
    await signIn(phone, code).expect(200);
    await submitWrongCodes(phone, code, codeFailuresPerRecipient.points - 1);

    await signIn(phone, await requestCode(server, { phone })).expect(200);
  });
});

test.each(['/auth/codes', '/auth/sign-in', '/auth/sign-up'])(
  'before a right code, %s answers alike for a known and an unknown number',
  async (path) => {
    async function readReply(recipientPhone) {
      const wrongCode = buildWrongCode(await requestCode(server, { phone: recipientPhone }));
      const input = { phone: recipientPhone, code: wrongCode, role: 'client', displayName: 'Sam' };
      const { status, body } = await createCaller(server).post(path, input);
      return { status, body };
    }

    expect(await readReply(phone)).toEqual(await readReply(generatePhone()));
  },
);
