import { createCaller, createNotary, readBody } from '../../support/actors.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const postAsGuest = (path, body) => createCaller(server).post(path, body);

test('an address gives its city, zone and the number of notaries who serve it', async () => {
  await createNotary(server);
  await createNotary(server, { baseZip: '75201' });

  expect(await readBody(postAsGuest('/geocode', { address: '9 Madison Ct\n78704' }))).toMatchObject(
    {
      city: 'Austin',
      state: 'TX',
      zip: '78704',
      lat: expect.closeTo(30.24, 1),
      lng: expect.closeTo(-97.77, 1),
      timeZone: 'America/Chicago',
      notaryCount: 1,
    },
  );
});

test('an address that is not found gives 422 with the cause', async () => {
  const { status, body } = await postAsGuest('/geocode', { address: 'zzzz' });

  expect(status).toBe(422);
  expect(body.error).toMatchObject({
    message: "We couldn't find that address",
    fields: { address: 'End the address with its 5-digit ZIP code.' },
  });
});

test('a device location gives the nearest ZIP code', async () => {
  const location = await readBody(postAsGuest('/geocode/reverse', { lat: 30.245, lng: -97.766 }));

  expect(location.zip).toBe('78704');
});

test('a device location abroad is refused', async () => {
  expect((await postAsGuest('/geocode/reverse', { lat: 51.5, lng: 0 })).status).toBe(422);
});
