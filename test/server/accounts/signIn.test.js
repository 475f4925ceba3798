import { NOTARIO_MESSAGE } from '@embossa/domain/schemas/fields.js';
import { requestCode, setEmail } from '../../support/accounts.js';
import { createCaller, createClient, createNotary } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';

const PHONE = '+15125550142';
const EMAIL = 'maya@example.com';
const CLIENT_DETAILS = { role: 'client', displayName: 'Maya Chen' };
const NOTARY_DETAILS = {
  role: 'notary',
  displayName: 'Dana Whitlock',
  commissionState: 'TX',
  commissionNumber: '1234567',
  commissionExpiry: '2030-06-30',
  baseZip: '78701',
};

const server = setUpServer();

const postAsGuest = (path, body) => createCaller(server).post(path, body);

const postWithCode = async (path, recipient, fields) =>
  postAsGuest(path, { ...recipient, code: await requestCode(server, recipient), ...fields });

const signUp = (details) => postWithCode('/auth/sign-up', { phone: PHONE }, details);

const signIn = (recipient, fields) => postWithCode('/auth/sign-in', recipient, fields);

describe('sign-up', () => {
  test('gives a client a working token', async () => {
    const { body } = await signUp({ ...CLIENT_DETAILS, phone: '(512) 555-0142' });

    expect(body.user).toMatchObject({ ...CLIENT_DETAILS, phone: PHONE, email: null });
    await createCaller(server, body.token).get('/me').expect(200, JSON.stringify(body.user));
  });

  test("stores a notary's commission and starts the radius at 25 miles", async () => {
    const { body } = await signUp(NOTARY_DETAILS);

    expect(body.user).toMatchObject({
      ...NOTARY_DETAILS,
      baseCity: 'Austin',
      timeZone: 'America/Chicago',
      serviceRadiusMiles: 25,
    });
  });

  test.each([null, '2020-01-31'])('accepts a commissionExpiry of %s', async (commissionExpiry) => {
    const { body } = await signUp({ ...NOTARY_DETAILS, commissionExpiry });

    expect(body.user.commissionExpiry).toBe(commissionExpiry);
  });

  test('names every field that a notary left out', async () => {
    const { body } = await signUp({ role: 'notary', displayName: ' ' });

    expect(Object.keys(body.error.fields).sort()).toEqual([
      'baseZip',
      'commissionExpiry',
      'commissionNumber',
      'commissionState',
      'displayName',
    ]);
  });

  test('refuses "notario" in the name of a notary', async () => {
    const { body } = await signUp({ ...NOTARY_DETAILS, displayName: 'Notario Ruiz' });

    expect(body.error.fields).toEqual({ displayName: NOTARIO_MESSAGE });
  });

  test('keeps the code good after an unknown base ZIP', async () => {
    const code = await requestCode(server, { phone: PHONE });
    const input = { ...NOTARY_DETAILS, phone: PHONE, code };

    await postAsGuest('/auth/sign-up', { ...input, baseZip: '00000' }).expect(422);

    await postAsGuest('/auth/sign-up', input).expect(201);
  });

  test('refuses a second account of the same role on one phone', async () => {
    await createClient(server, { phone: PHONE });

    expect((await signUp(CLIENT_DETAILS)).body.error.code).toBe('account_exists');
  });

  test('allows an account of the other role on the same phone', async () => {
    await createClient(server, { phone: PHONE });

    expect((await signUp(NOTARY_DETAILS)).status).toBe(201);
  });
});

describe('sign-in', () => {
  test('finds the account however its number is typed', async () => {
    const client = await createClient(server, { phone: PHONE });

    const { body } = await signIn({ phone: '512.555.0142' }, { phone: '+1 512 555 0142' });

    expect(body.user.id).toBe(client.id);
  });

  test('asks for the role when the phone has two accounts, and keeps the code good', async () => {
    await createClient(server, { phone: PHONE });
    const notary = await createNotary(server, { phone: PHONE });
    const input = { phone: PHONE, code: await requestCode(server, { phone: PHONE }) };

    const refusal = await postAsGuest('/auth/sign-in', input).expect(409);
    const { body } = await postAsGuest('/auth/sign-in', { ...input, role: 'notary' });

    expect(refusal.body.error.code).toBe('choose_role');
    expect(body.user.id).toBe(notary.id);
  });

  test('with no account keeps the code good for sign-up', async () => {
    const input = { phone: PHONE, code: await requestCode(server, { phone: PHONE }) };

    await postAsGuest('/auth/sign-in', input).expect(404);

    await postAsGuest('/auth/sign-up', { ...input, ...CLIENT_DETAILS }).expect(201);
  });

  test('works with a confirmed email address in any letter case', async () => {
    const client = await createClient(server);
    await setEmail(client, EMAIL);

    const { body } = await signIn({ email: ' Maya@Example.com' });

    expect(body.user.id).toBe(client.id);
    expect(server.inbox.listMessages()[0]).toMatchObject({ channel: 'email', to: EMAIL });
  });

  test("refuses one person's phone code together with another's email address", async () => {
    await setEmail(await createClient(server), EMAIL);

    expect((await signIn({ phone: PHONE }, { email: EMAIL })).status).toBe(422);
  });
});

describe.each([
  ['phone', { phone: PHONE }],
  ['email', { email: EMAIL }],
])('changing the %s', (field, contact) => {
  const changeContact = async (actor, codeRecipient = contact) =>
    actor.put(`/me/${field}`, { ...contact, code: await requestCode(server, codeRecipient) });

  test('lets the new one sign in', async () => {
    const client = await createClient(server);

    await changeContact(client);

    expect((await signIn(contact)).body.user.id).toBe(client.id);
  });

  test('stops the old one from signing in', async () => {
    const client = await createClient(server);
    const previous = await setEmail(client, 'old@example.com');

    await changeContact(client);

    expect((await signIn({ [field]: previous[field] })).body.error.code).toBe('no_account');
  });

  test('needs a code that was sent to the new one', async () => {
    const client = await createClient(server);

    const { body } = await changeContact(client, { phone: client.phone });

    expect(body.error.code).toBe('wrong_code');
  });

  test('is refused if another account of the same role has it', async () => {
    await changeContact(await createClient(server));

    const { body } = await changeContact(await createClient(server));

    expect(body.error.code).toBe('contact_taken');
  });
});
