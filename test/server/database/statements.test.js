import { connectDatabase } from '@embossa/server/database/connect.js';
import { defineJsonStatement, defineStatement } from '@embossa/server/database/statements.js';
import { authenticateToken } from '@embossa/server/services/accounts/sessions.js';
import { createClient, createNotary } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const ECHO_SQL = 'SELECT $instant::timestamptz AS instant';
const ECHO_INSTANT = defineStatement('echo-instant', ECHO_SQL);

describe.each([
  ['a statement', ECHO_INSTANT],
  ['a JSON statement', defineJsonStatement('echo-json-instant', ECHO_SQL, ['instant'])],
])('%s', (description, statement) => {
  test.each([
    ['2027-02-02T16:00:00Z', '2027-02-02T16:00:00.000Z'],
    ['2027-02-02T16:00:00.5Z', '2027-02-02T16:00:00.500Z'],
    ['2027-02-02T16:00:00.007Z', '2027-02-02T16:00:00.007Z'],
    ['2027-02-02T16:00:00.123456Z', '2027-02-02T16:00:00.123Z'],
    ['2027-12-31T22:30:00-06:00', '2028-01-01T04:30:00.000Z'],
  ])('returns the instant %s as %s', async (instant, expected) => {
    expect(await server.context.runStatement(statement, { instant })).toEqual([
      { instant: expected },
    ]);
  });
});

test("instants are in UTC whatever the connection's time zone and date style", async () => {
  const url = new URL(server.config.databaseUrl);
  url.searchParams.set('options', '-c TimeZone=Asia/Kolkata -c DateStyle=German');
  const { runStatement, closeDatabase } = connectDatabase(url.href, server.context.logger);
  const instant = '2027-02-03T16:00:00.000Z';

  const rows = await runStatement(ECHO_INSTANT, { instant }).finally(closeDatabase);

  expect(rows).toEqual([{ instant }]);
});

test('a named parameter can repeat, and can start with the name of another', async () => {
  const statement = defineStatement('concatenate', 'SELECT $id::text || $idKey || $id AS text');

  expect(await server.context.runStatement(statement, { idKey: 'b', id: 'a' })).toEqual([
    { text: 'aba' },
  ]);
});

test('tokens that are looked up together each get their own result', async () => {
  const client = await createClient(server);
  const notary = await createNotary(server);
  const tokens = [notary.token, 'unknown', client.token, notary.token];

  const results = await Promise.allSettled(
    tokens.map((token) => authenticateToken(server.context, token)),
  );

  expect(results.map(({ value, reason }) => value?.id ?? reason.status)).toEqual([
    notary.id,
    401,
    client.id,
    notary.id,
  ]);
});
