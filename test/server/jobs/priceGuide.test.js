import { createCaller, createClient, createNotary, readBody } from '../../support/actors.js';
import { createCompletedJob, createScheduledJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const readPriceGuide = (zip) =>
  readBody(
    createCaller(server)
      .get('/price-guide')
      .query({ documentType: 'Power of Attorney', mode: 'mobile', zip }),
  );

async function completeJobsAt(pricesInCents) {
  const actors = { client: await createClient(server), notary: await createNotary(server) };
  for (const priceCents of pricesInCents)
    await createCompletedJob(server, { ...actors, offer: { priceCents } });
}

test('the guide is the middle half of five completed prices within 50 miles', async () => {
  await completeJobsAt([50_000, 6000, 100, 9000, 7000]);

  // San Marcos is 28 miles from those jobs.
  expect(await readPriceGuide('78666')).toEqual({ lowCents: 6000, highCents: 9000 });
});

test('unfinished, distant and different jobs do not make up the fifth price', async () => {
  await completeJobsAt([6000, 7000, 8000, 9000]);
  await createScheduledJob(server);
  await createCompletedJob(server, { job: { address: '1 Oak St, San Antonio, TX 78205' } });
  await createCompletedJob(server, { job: { documentType: 'Deed' } });
  await createCompletedJob(server, {
    job: { mode: 'in_person' },
    offer: { officeAddress: '2 Elm St 78701' },
  });

  expect(await readPriceGuide('78704')).toEqual({ lowCents: null, highCents: null });
});
