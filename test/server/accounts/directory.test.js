import { PAGE_SIZE } from '@embossa/domain/limits.js';
import { listItems, listPages } from '../../support/accounts.js';
import { createCaller, createNotary, readBody } from '../../support/actors.js';
import { setPhoto } from '../../support/files.js';
import { createCompletedJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

let guest;

beforeEach(() => {
  guest = createCaller(server);
});

async function addReview(notary, review, jobFields) {
  const { client, job } = await createCompletedJob(server, { notary, job: jobFields });
  return readBody(client.post(`/jobs/${job.id}/review`, review));
}

describe('notary search', () => {
  const listCities = async (query) =>
    (await listItems(guest, `/notaries?${query}`)).map(({ city }) => city);

  test.each([
    ['zip=78701&radiusMiles=5', ['Austin']],
    ['zip=78701&radiusMiles=25', ['Austin', 'Round Rock']],
    ['zip=78701&radiusMiles=50', ['Austin', 'Round Rock', 'San Marcos']],
    ['lat=29.88&lng=-97.94&radiusMiles=50', ['San Marcos', 'Austin', 'Round Rock']],
    ['zip=02108&radiusMiles=50', []],
  ])('with %s lists %j, nearest first', async (query, expected) => {
    for (const baseZip of ['78666', '78701', '75201', '78664'])
      await createNotary(server, { baseZip });

    expect(await listCities(query)).toEqual(expected);
  });

  test('with no location lists the newest first', async () => {
    await createNotary(server, { baseZip: '78701' });
    server.clock.advanceBy({ minutes: 1 });
    await createNotary(server, { baseZip: '02108' });

    expect(await listCities('')).toEqual(['Boston', 'Austin']);
  });

  test.each([[{ zip: '78701' }], [{}]])(
    'with %j pages through notaries of one ZIP code once each',
    async (query) => {
      const notaries = await Promise.all(
        Array.from({ length: PAGE_SIZE + 3 }, () => createNotary(server)),
      );

      const pages = await listPages(guest, '/notaries', query);

      expect(pages.map(({ length }) => length)).toEqual([PAGE_SIZE, 3]);
      expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(notaries.length);
    },
  );
});

describe("a notary's public profile", () => {
  let notary;

  beforeEach(async () => {
    notary = await createNotary(server);
  });

  test('shows the photo, bio, languages, commission and area', async () => {
    const { photoUrl } = await setPhoto(notary);
    await notary.patch('/me', { bio: 'Evenings too.', languages: ['Spanish'] });

    expect(await readBody(guest.get(`/notaries/${notary.id}`))).toMatchObject({
      displayName: 'Dana Whitlock',
      photoUrl,
      bio: 'Evenings too.',
      languages: ['Spanish'],
      commissionState: 'TX',
      commissionNumber: '1234567',
      commissionExpiry: '2099-06-30',
      city: 'Austin',
      serviceRadiusMiles: 25,
      ratingAvg: null,
    });
  });

  test('shows the signings done and the spread of ratings', async () => {
    for (const stars of [5, 5, 3]) await addReview(notary, { stars });

    expect(await readBody(guest.get(`/notaries/${notary.id}`))).toMatchObject({
      completedCount: 3,
      ratingAvg: 4.3,
      ratingCount: 3,
      starCounts: { 1: 0, 2: 0, 3: 1, 4: 0, 5: 2 },
    });
  });

  test("shows a review with the client's first name and the document's category only", async () => {
    const review = { stars: 4, comment: 'On time.' };
    const { id, createdAt } = await addReview(notary, review, { documentType: 'Adoption consent' });

    expect(await listItems(guest, `/notaries/${notary.id}/reviews`)).toEqual([
      { ...review, id, createdAt, clientName: 'Maya', documentType: 'Other', isOwn: false },
    ]);
  });

  test('pages its reviews, newest first', async () => {
    const reviewIds = [];
    while (reviewIds.length <= PAGE_SIZE)
      reviewIds.push((await addReview(notary, { stars: 5 })).id);

    const pages = await listPages(guest, `/notaries/${notary.id}/reviews`);

    expect(pages).toHaveLength(2);
    expect(pages.flat().map(({ id }) => id)).toEqual(reviewIds.toReversed());
  });
});
