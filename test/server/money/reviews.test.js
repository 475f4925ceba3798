import { createClient, createNotary, readBody } from '../../support/actors.js';
import { createCompletedJob, createStartedJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { readAllPages, readError, requestAction, takeAction } from '../../support/tracking.js';

const server = setUpServer();
let notary;

beforeEach(async () => {
  notary = await createNotary(server);
});

const readProfile = () => readBody(notary.get(`/notaries/${notary.id}`));

test('the average and count stay exact under concurrent reviews', async () => {
  const starCounts = [5, 4, 4, 1, 5, 3, 2];
  const scenarios = [];
  for (const stars of starCounts)
    scenarios.push({ ...(await createCompletedJob(server, { notary })), stars });

  await Promise.all(
    scenarios.map(({ client, job, stars }) => takeAction(client, job, 'review', { stars })),
  );

  expect(await readProfile()).toMatchObject({ ratingAvg: 3.4, ratingCount: 7 });
});

test("a job In progress can't be reviewed", async () => {
  const { client, job } = await createStartedJob(server, { notary });

  expect((await requestAction(client, job, 'review', { stars: 5 })).status).toBe(409);
});

describe('a completed job', () => {
  let client, job;

  beforeEach(async () => {
    ({ client, job } = await createCompletedJob(server, { notary }));
  });

  test("takes a review of 1,000 characters, which shows on the notary's profile", async () => {
    const review = { stars: 4, comment: 'x'.repeat(1000) };

    await takeAction(client, job, 'review', review);

    expect(await readAllPages(client, `/notaries/${notary.id}/reviews`)).toMatchObject([review]);
  });

  test('takes one review, also after a double tap', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => requestAction(client, job, 'review', { stars: 4 })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await readProfile()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('takes no review from another client', async () => {
    expect(
      (await requestAction(await createClient(server), job, 'review', { stars: 1 })).status,
    ).toBe(403);
    expect(await readProfile()).toMatchObject({ ratingCount: 0 });
  });

  test.each([
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['a comment of 1,001 characters', { comment: 'x'.repeat(1001) }],
    ['a phone number', { comment: 'Call her on (512) 555-0142' }],
  ])('refuses a review with %s', async (_, fields) => {
    const error = await readError(requestAction(client, job, 'review', { stars: 5, ...fields }));

    expect([error.status, Object.keys(error.fields)]).toEqual([422, Object.keys(fields)]);
  });
});
