import { listItems, setEmail } from '../../support/accounts.js';
import { readBody } from '../../support/actors.js';
import { downloadDocument } from '../../support/files.js';
import { createOfferedJob, payForOffer, readJob } from '../../support/jobs.js';
import {
  createPrivateOpenJob,
  createPrivateScheduledJob,
  listLeaks,
  NOTES,
  PRIVATE_TEXT,
} from '../../support/privateJob.js';
import { setUpServer } from '../../support/serverSuite.js';

const server = setUpServer();

const LISTING = ['listing'];
const NOTARY_LISTING = [...LISTING, 'notes', 'firstName'];
const PRIVATE_DETAILS = ['street', 'arrivalDetails', 'documentName', 'documentContent'];
const BOOKING = ['timeline', 'chat', 'payment'];
const CLIENT_OPEN = [...NOTARY_LISTING, 'offer', 'declinedOffer', ...PRIVATE_DETAILS];

async function createPrivateCancelledJob() {
  const scenario = await createPrivateScheduledJob(server);
  await readBody(scenario.client.post(`/jobs/${scenario.job.id}/cancel`));
  return scenario;
}

const WHILE_SCHEDULED = {
  guest: [],
  otherClient: [],
  otherNotary: [],
  declinedNotary: [...NOTARY_LISTING, 'declinedOffer'],
  notary: [...NOTARY_LISTING, 'offer', ...PRIVATE_DETAILS, ...BOOKING],
  client: [...CLIENT_OPEN, ...BOOKING],
};

const VISIBILITY = [
  {
    status: 'Open',
    createJob: createPrivateOpenJob,
    expected: {
      guest: LISTING,
      otherClient: LISTING,
      otherNotary: NOTARY_LISTING,
      declinedNotary: [...NOTARY_LISTING, 'declinedOffer'],
      notary: [...NOTARY_LISTING, 'offer'],
      client: [...CLIENT_OPEN, 'timeline'],
    },
  },
  { status: 'Scheduled', createJob: createPrivateScheduledJob, expected: WHILE_SCHEDULED },
  {
    status: 'Cancelled',
    createJob: createPrivateCancelledJob,
    expected: { ...WHILE_SCHEDULED, notary: [...NOTARY_LISTING, 'offer', ...BOOKING] },
  },
];

// Each kind of data is detected by its value, so it is found under any field name.
const buildMarkers = ({ job }) => ({
  listing: job.id,
  notes: NOTES,
  firstName: 'Maya',
  offer: ':8000',
  declinedOffer: ':9500',
  street: PRIVATE_TEXT.street,
  arrivalDetails: PRIVATE_TEXT.arrivalDetails,
  documentName: PRIVATE_TEXT.filename,
  documentContent: PRIVATE_TEXT.fileContent,
  timeline: '"posted"',
  chat: PRIVATE_TEXT.messageBody,
  payment: '"amountCents":8800',
});

/** Everything that `viewer` can read about the scenario's job, as one string. */
async function readVisibleText(viewer, { job, document }) {
  const paths = ['/jobs', `/jobs/${job.id}`, `/jobs/${job.id}/messages`, '/me/jobs', '/me/chats'];
  const responses = await Promise.all(paths.map((path) => viewer.get(path)));
  const download = await downloadDocument(viewer, document);
  return [...responses.map(({ text }) => text), download.body].join('\n');
}

test.each(VISIBILITY)('each viewer sees only their part of a job that is $status', async (row) => {
  const scenario = await row.createJob(server);
  const markers = buildMarkers(scenario);

  const visibleKinds = {};
  for (const name of Object.keys(row.expected)) {
    const text = await readVisibleText(scenario[name], scenario);
    visibleKinds[name] = Object.keys(markers).filter((kind) => text.includes(markers[kind]));
  }

  expect(visibleKinds).toEqual(row.expected);
});

test("a guest gets exactly the listing's fields, with the ZIP centroid and the offer count", async () => {
  const { guest, job } = await createPrivateOpenJob(server);
  const { lat, lng } = await readBody(guest.post('/geocode', { address: '78704' }));
  const { id, createdAt, windowStart, windowEnd } = job;

  expect(await readJob(guest, job)).toEqual({
    id,
    createdAt,
    viewerRole: 'visitor',
    status: 'open',
    documentType: 'Power of Attorney',
    mode: 'mobile',
    city: 'Austin',
    state: 'TX',
    zip: '78704',
    lat,
    lng,
    timeZone: 'America/Chicago',
    windowStart,
    windowEnd,
    signerCount: 1,
    witnessCount: 0,
    language: 'English',
    budgetCents: 9000,
    offerCount: 2,
    offers: [],
  });
});

test.each([
  ['client', 'notary'],
  ['notary', 'client'],
])("the %s never sees the %s's phone or email", async (viewerRole, otherRole) => {
  const scenario = await createPrivateScheduledJob(server);
  const { phone, email } = await setEmail(scenario[otherRole], 'private@example.com');

  const text = await readVisibleText(scenario[viewerRole], scenario);

  expect(listLeaks(text, [phone.slice(2), email])).toEqual([]);
});

describe("the street of a notary's office", () => {
  const OFFICE_STREET = '600 Congress Ave';

  const createInPersonOffer = () =>
    createOfferedJob(server, {
      job: { mode: 'in_person' },
      offer: { officeAddress: `${OFFICE_STREET}, Austin, TX 78701` },
    });

  test('is hidden before acceptance, on the offer and in the directory', async () => {
    const { client, notary, job } = await createInPersonOffer();

    const { offers } = await readJob(client, job);
    const profile = await readBody(client.get(`/notaries/${notary.id}`));
    const directory = await listItems(client, '/notaries');

    expect(offers[0].office).toMatchObject({ city: 'Austin', zip: '78701' });
    expect(listLeaks([offers, profile, directory], [OFFICE_STREET])).toEqual([]);
  });

  test('is shown to the client after acceptance', async () => {
    const { client, job, offer } = await createInPersonOffer();

    await payForOffer(client, offer);

    expect((await readJob(client, job)).office.address).toContain(OFFICE_STREET);
  });
});
