import sharp from 'sharp';
import { setEmail } from '../../support/accounts.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { attachFile, createImage, listStoredFiles, setPhoto } from '../../support/files.js';
import { setUpServer } from '../../support/serverSuite.js';

const OFFICE_ADDRESS = '600 Congress Ave, Austin, TX 78701';

const server = setUpServer();

let notary;

beforeEach(async () => {
  notary = await createNotary(server);
});

describe('editing the profile', () => {
  test('saves every field', async () => {
    const changes = {
      displayName: "Dana O'Neil-Núñez",
      alertChannel: 'none',
      commissionState: 'LA',
      commissionNumber: 'A-99',
      commissionExpiry: null,
      serviceRadiusMiles: 100,
      bio: 'From $10 a signature.\nEvenings too.',
      languages: ['English', 'Spanish'],
      officeAddress: OFFICE_ADDRESS,
    };

    await notary.patch('/me', changes).expect(200);

    expect(await readBody(notary.get('/me'))).toMatchObject(changes);
  });

  test('keeps the fields that are omitted', async () => {
    const before = await readBody(
      notary.patch('/me', { bio: 'Hi', officeAddress: OFFICE_ADDRESS }),
    );

    await notary.patch('/me', { serviceRadiusMiles: 5 });

    expect(await readBody(notary.get('/me'))).toEqual({ ...before, serviceRadiusMiles: 5 });
  });

  test('clears an optional field that is left blank', async () => {
    await notary.patch('/me', { bio: 'Hi', officeAddress: OFFICE_ADDRESS });

    const { body } = await notary.patch('/me', { bio: ' ', officeAddress: '' });

    expect(body).toMatchObject({ bio: null, officeAddress: null });
  });

  test('moves the city and time zone with the base ZIP', async () => {
    const { body } = await notary.patch('/me', { baseZip: '02108-1234' });

    expect(body).toMatchObject({
      baseZip: '02108',
      baseCity: 'Boston',
      timeZone: 'America/New_York',
    });
  });

  test.each([
    ['displayName', 'Notario Dana'],
    ['serviceRadiusMiles', 4],
    ['serviceRadiusMiles', 101],
    ['commissionExpiry', '2027-02-30'],
    ['baseZip', '00000'],
    ['officeAddress', 'zzzz'],
    ['alertChannel', 'email'],
  ])('refuses a %s of %j at its field and saves nothing', async (field, value) => {
    const { body } = await notary.patch('/me', { bio: 'Changed', [field]: value }).expect(422);

    expect(Object.keys(body.error.fields)).toEqual([field]);
    expect((await readBody(notary.get('/me'))).bio).toBeNull();
  });

  test("ignores fields that a user can't set directly", async () => {
    const before = await readBody(notary.get('/me'));

    await notary.patch('/me', { role: 'client', email: 'a@example.com', completedCount: 500 });

    expect(await readBody(notary.get('/me'))).toEqual(before);
  });

  test('refuses notary fields from a client', async () => {
    const client = await createClient(server);

    await client.patch('/me', { bio: 'Hi' }).expect(403);
  });

  test('saves the push token', async () => {
    await notary.patch('/me', { pushToken: 'device-token' });

    expect((await server.models.User.findByPk(notary.id)).pushToken).toBe('device-token');
  });
});

test('removing the email address moves alerts back to SMS', async () => {
  await setEmail(notary, 'dana@example.com');
  await notary.patch('/me', { alertChannel: 'email' }).expect(200);

  const { body } = await notary.delete('/me/email');

  expect(body).toMatchObject({ email: null, alertChannel: 'sms' });
});

describe('a photo', () => {
  test('is served without a token as a square JPEG with no metadata', async () => {
    const bytes = await createImage()
      .withExif({ IFD0: { Artist: 'Dana' } })
      .png()
      .toBuffer();
    const { photoUrl } = await readBody(attachFile(notary.put('/me/photo'), { bytes }));

    const response = await fetch(photoUrl);
    const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    expect(metadata.exif).toBeUndefined();
  });

  test('that is replaced is no longer served', async () => {
    const { photoUrl } = await setPhoto(notary);

    await setPhoto(notary);

    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('that is removed leaves no file', async () => {
    await setPhoto(notary);

    const { body } = await notary.delete('/me/photo');

    expect(body.photoUrl).toBeNull();
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('stays when its replacement is refused as a PDF', async () => {
    const { photoUrl } = await setPhoto(notary);

    await attachFile(notary.put('/me/photo')).expect(415);

    expect((await fetch(photoUrl)).status).toBe(200);
  });
});
