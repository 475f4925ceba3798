import { listCurrentScenarios } from '@embossa/dev/demo/currentScenarios.js';
import { playScenario } from '@embossa/dev/demo/playScenario.js';
import { addHours, roundUpToMinutes } from '@embossa/domain/instants.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';

// A dataset is `{ actors, ids }`: the actor for each scene role, and the id for each path placeholder.

const LONG_TEXT =
  'The signer uses a wheelchair and tires quickly, so please allow extra time and bring large-print copies of every page. ';

const exaggerateScenario = (scenario) => ({
  ...scenario,
  documentType: 'Irrevocable Special Needs Trust Amendment and Restatement',
  address:
    'Saint Bartholomew Rehabilitation Center, 12345 Old Bee Caves Road, Building C, Dripping Springs, TX 78620',
  signerCount: 10,
  language: 'American Sign Language',
  budgetCents: 499_999,
  notes: LONG_TEXT.repeat(3),
  offers: scenario.offers?.map((offer, index) => ({
    ...offer,
    priceCents: 499_999 - index,
    message: LONG_TEXT,
    officeAddress: '600 Pecan Row 78701',
  })),
  messages: scenario.messages?.map((message) =>
    message.fileName
      ? { ...message, fileName: 'Amendment_and_restatement_final_signed_copy_2' }
      : { ...message, body: `${'W'.repeat(60)} ${LONG_TEXT}` },
  ),
});

// The states that the demo doesn't hold for one pair of people. `hours` is the time until the window.
const EXTRA_JOBS = {
  unoffered: { hours: 30, documentType: 'Affidavit', offers: [] },
  enRoute: { hours: 1, documentType: 'Deed', outcome: 'scheduled' },
  proposed: { hours: 27, documentType: 'Loan Package', outcome: 'scheduled' },
  startedEarly: { hours: 5, documentType: 'Affidavit', outcome: 'scheduled' },
  late: { hours: -1.5, documentType: 'Power of Attorney', outcome: 'scheduled' },
  completed: { hours: -20.5, documentType: 'Power of Attorney', outcome: 'completed' },
  cancelled: { hours: -44, documentType: 'Deed', outcome: 'cancelled' },
};

async function createExtraJobs(server, users, transformScenario) {
  const ids = {};
  for (const [name, { hours, ...fields }] of Object.entries(EXTRA_JOBS)) {
    const windowStart = addHours(roundUpToMinutes(server.clock.now(), 30), hours - 0.5);
    const defaults = {
      client: 'maya',
      address: '1400 Juniper St 78704',
      postedAt: addHours(windowStart, -62),
      offers: [{ notary: 'dana', priceCents: 8000, travelCents: 3000 }],
    };
    await playScenario(
      server.context,
      users,
      transformScenario({ ...defaults, windowStart, ...fields }),
    );
    ids[name] = (
      await server.models.Job.findOne({ where: { clientId: users.maya.id, windowStart } })
    ).id;
  }
  await readBody(users.dana.post(`/jobs/${ids.enRoute}/on-my-way`, { etaMinutes: 45 }));
  await readBody(
    users.dana.post(`/jobs/${ids.proposed}/new-time`, {
      appointmentAt: addHours(roundUpToMinutes(server.clock.now(), 60), 28),
    }),
  );
  await readBody(users.dana.post(`/jobs/${ids.startedEarly}/start`));
  return ids;
}

async function buildDataset(server, users, transformScenario) {
  const { Job, Offer } = server.models;
  await server.runSweeps();
  const demoJobs = await Job.findAll({ where: { clientId: users.maya.id } });
  const ids = {
    ...Object.fromEntries(demoJobs.map(({ status, id }) => [status, id])),
    ...(await createExtraJobs(server, users, transformScenario)),
  };
  const offer = await Offer.findOne({ where: { jobId: ids.open, notaryId: users.dana.id } });
  await readBody(users.maya.post('/me/blocks', { userId: users.walter.id }));
  await readBody(users.sam.post('/me/deletion-request'));
  await server.runSweeps();
  return {
    ids: { ...ids, notaryId: users.dana.id, offerId: offer.id },
    actors: {
      guest: null,
      client: users.maya,
      notary: users.dana,
      expiredNotary: users.erin,
      unpaidNotary: users.theo,
      leavingClient: users.sam,
    },
  };
}

export async function createFullDataset(server, demo) {
  await server.stopTasks();
  return buildDataset(server, demo, (scenario) => scenario);
}

/** Long names and texts, and the largest amounts. */
export async function createExtremeDataset(server, demo) {
  await server.stopTasks();
  const users = {
    ...demo,
    maya: await createClient(server, {
      displayName: 'Maximiliana-Guadalupe Featherstonehaugh Cholmondeley',
    }),
    dana: await createNotary(server, {
      displayName: 'Bartholomew-Alexander Wolfeschlegelsteinhausen III',
      commissionNumber: '2027-TRAVIS-0000123456789',
    }),
  };
  for (const scenario of listCurrentScenarios(server.clock.now()))
    await playScenario(server.context, users, exaggerateScenario(scenario));
  return buildDataset(server, users, exaggerateScenario);
}

export async function createEmptyDataset(server) {
  const notary = await createNotary(server);
  return {
    ids: { notaryId: notary.id },
    actors: { guest: null, client: await createClient(server), notary },
  };
}
