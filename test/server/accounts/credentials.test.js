import { randomUUID } from 'node:crypto';
import { CREDENTIALS_PER_NOTARY } from '@embossa/domain/limits.js';
import { sendExpiryReminders } from '@embossa/server/services/notaries/expiryReminders.js';
import { listItems } from '../../support/accounts.js';
import { createCaller, createNotary, readBody } from '../../support/actors.js';
import { addCredential, buildPdf, listStoredFiles } from '../../support/files.js';
import { setUpServer } from '../../support/serverSuite.js';

// 30 days after the test clock's first day.
const REMINDED_EXPIRY = '2027-03-04';

const server = setUpServer();

let notary;

beforeEach(async () => {
  notary = await createNotary(server);
});

const readPublicProfile = () => readBody(createCaller(server).get(`/notaries/${notary.id}`));

async function listReminderTitles() {
  await sendExpiryReminders(server.context);
  return (await listItems(notary, '/me/notifications')).map(({ title }) => title);
}

describe('a credential document', () => {
  test('is listed for its owner with its kind and expiry', async () => {
    await addCredential(notary, { kind: 'bond', expiry: '2028-01-31', filename: 'bond.pdf' });

    expect(await listItems(notary, '/me/credentials')).toMatchObject([
      { kind: 'bond', expiry: '2028-01-31', name: 'bond.pdf' },
    ]);
  });

  test('downloads with the same bytes', async () => {
    const { id } = await addCredential(notary);

    const { body } = await notary.get(`/me/credentials/${id}/file`).responseType('blob');

    expect(body.equals(buildPdf())).toBe(true);
  });

  test('is stored once when its upload is retried', async () => {
    const id = randomUUID();

    await Promise.all([addCredential(notary, { id }), addCredential(notary, { id })]);

    expect(await listStoredFiles(server)).toHaveLength(1);
  });

  test('that is removed leaves no file and no label', async () => {
    const { id } = await addCredential(notary);

    await notary.delete(`/me/credentials/${id}`).expect(204);

    expect(await listStoredFiles(server)).toEqual([]);
    expect((await readPublicProfile()).credentialsOnFile).toEqual([]);
  });

  test('is refused past the limit', async () => {
    await Promise.all(Array.from({ length: CREDENTIALS_PER_NOTARY }, () => addCredential(notary)));

    await expect(addCredential(notary)).rejects.toThrow('too_many_files');
  });

  test('shows in public as its kind only', async () => {
    const { id } = await addCredential(notary, { filename: 'policy-4471.pdf' });

    const profile = await readPublicProfile();

    expect(profile.credentialsOnFile).toEqual(['insurance']);
    expect(JSON.stringify(profile)).not.toMatch(new RegExp(`${id}|policy-4471`));
  });
});

describe("an expiry date lasts through that day in the base ZIP's time zone", () => {
  test.each([
    ['2027-06-30T23:50:00-07:00', { credentialsOnFile: ['insurance'], isCommissionExpired: false }],
    ['2027-07-01T00:00:00-07:00', { credentialsOnFile: [], isCommissionExpired: true }],
  ])('at %s the profile shows %j', async (time, expected) => {
    await notary.patch('/me', { baseZip: '90012', commissionExpiry: '2027-06-30' });
    await addCredential(notary, { expiry: '2027-06-30' });

    server.clock.setTime(time);

    expect(await readPublicProfile()).toMatchObject(expected);
  });
});

describe('an expiry reminder', () => {
  test('is not sent 31 days ahead', async () => {
    await notary.patch('/me', { commissionExpiry: '2027-03-05' });
    await addCredential(notary, { expiry: '2027-03-05' });

    expect(await listReminderTitles()).toEqual([]);
  });

  test('for a commission is sent once, also by concurrent sweeps', async () => {
    await notary.patch('/me', { commissionExpiry: REMINDED_EXPIRY });

    await Promise.all([server.runSweeps(), server.runSweeps()]);

    expect(await listReminderTitles()).toEqual(['Your commission ends on Mar 4, 2027']);
  });

  test('is sent once for a document that was uploaded as two pages', async () => {
    await addCredential(notary, { expiry: REMINDED_EXPIRY });
    await addCredential(notary, { expiry: REMINDED_EXPIRY });

    await server.runSweeps();

    expect(await listReminderTitles()).toEqual(['E&O insurance ends on Mar 4, 2027']);
  });

  test('is not sent for a document whose renewal is on file', async () => {
    await addCredential(notary, { expiry: REMINDED_EXPIRY });
    await addCredential(notary, { expiry: '2028-03-04' });

    expect(await listReminderTitles()).toEqual([]);
  });

  test('is sent again for a new date', async () => {
    await notary.patch('/me', { commissionExpiry: '2027-02-20' });
    await server.runSweeps();

    await notary.patch('/me', { commissionExpiry: REMINDED_EXPIRY });

    expect(await listReminderTitles()).toHaveLength(2);
  });
});
