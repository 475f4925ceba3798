import { MESSAGE_MAX_LENGTH } from '@embossa/domain/limits.js';
import { auditLedger } from '@embossa/server/services/operator/audit.js';
import { listItems, setEmail } from '../../support/accounts.js';
import { createClient, createNotary, readBody } from '../../support/actors.js';
import { addCredential, addDocument, buildPdf, setPhoto } from '../../support/files.js';
import {
  createOfferedJob,
  createScheduledJob,
  createStartedJob,
  readJob,
} from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';
import { searchStoredData } from '../../support/storedData.js';

// A role's marker is its first name, and is part of everything else that it types or uploads.
const MARKERS = { client: 'zenobia', notary: 'quillon' };

const SHARED_SOURCES = [
  'users',
  'messages',
  'shared_docs',
  'job_events',
  'notifications',
  'reports',
];
const SOURCES_BEFORE_DELETION = {
  client: [...SHARED_SOURCES, 'jobs', 'reviews'],
  notary: [...SHARED_SOURCES, 'notary_profiles', 'credential_docs', 'offers', 'completions'],
};

const server = setUpServer();

const buildFile = ({ role }) => ({
  filename: `${MARKERS[role]}.pdf`,
  bytes: buildPdf({ text: MARKERS[role] }),
});

async function fillProfiles({ client, notary }) {
  for (const actor of [client, notary]) {
    await setEmail(actor, `${MARKERS[actor.role]}@example.com`);
    await setPhoto(actor);
    await readBody(actor.patch('/me', { pushToken: MARKERS[actor.role] }));
  }
  const officeAddress = `600 ${MARKERS.notary} Ave, Austin, TX 78701`;
  await readBody(
    notary.patch('/me', { bio: MARKERS.notary, commissionNumber: MARKERS.notary, officeAddress }),
  );
  await addCredential(notary, buildFile(notary));
}

const buildJobOptions = (parties, fields) => ({
  ...parties,
  job: {
    documentType: `Will of ${MARKERS.client}`,
    address: `12 ${MARKERS.client} St, Austin, TX 78704`,
    arrivalDetails: MARKERS.client,
    notes: MARKERS.client,
    ...fields,
  },
  offer: { message: `Hi ${MARKERS.client}, this is ${MARKERS.notary}.` },
});

async function fillChat(actor, job) {
  const connection = await connectSocket(actor);
  const { id: attachmentId } = await addDocument(actor, job, buildFile(actor));
  // Long enough that the socket adapter has to store it in its own table.
  const body = MARKERS[actor.role] + '🖋'.repeat(MESSAGE_MAX_LENGTH - 10);
  await sendMessage(connection, job, { body, attachmentId });
  await connection.waitForEvent('message:new');
}

async function reportAndBlock(actor, other) {
  const report = { targetType: 'profile', targetId: other.id, reason: 'other' };
  const details = Object.values(MARKERS).join(' and ');
  await readBody(actor.post('/reports', { ...report, details }));
  await readBody(actor.post('/me/blocks', { userId: (await createNotary(server)).id }));
}

/** Two parties with full profiles, and a completed, an open and two cancelled jobs between them. */
async function createFullHistory() {
  const client = await createClient(server, { displayName: `${MARKERS.client} Chen` });
  const notary = await createNotary(server, { displayName: `${MARKERS.notary} Whitlock` });
  const parties = { client, notary };
  await fillProfiles(parties);

  const { job } = await createStartedJob(server, buildJobOptions(parties, { mode: 'in_person' }));
  const completion = { journalEntries: 2, notes: MARKERS.notary };
  await readBody(notary.post(`/jobs/${job.id}/complete`, completion));
  await readBody(client.post(`/jobs/${job.id}/review`, { stars: 4, comment: MARKERS.client }));

  for (const actor of [client, notary]) {
    await fillChat(actor, job);
    const { job: booked } = await createScheduledJob(server, buildJobOptions(parties));
    await readBody(actor.post(`/jobs/${booked.id}/cancel`, { reason: MARKERS[actor.role] }));
  }

  const { job: openJob } = await createOfferedJob(server, buildJobOptions(parties));
  await addDocument(client, openJob, buildFile(client));
  await reportAndBlock(client, notary);
  await reportAndBlock(notary, client);
  await server.runTasks();
  // This job's tasks are still in the queue at deletion.
  await createOfferedJob(server, buildJobOptions(parties));
  return { ...parties, job };
}

describe.each([
  ['client', 'notary'],
  ['notary', 'client'],
])('deleting a %s with every kind of data', (role, otherRole) => {
  let account;
  let otherParty;
  let job;

  beforeEach(async () => {
    ({ [role]: account, [otherRole]: otherParty, job } = await createFullHistory());
  });

  const deleteAccount = () => account.delete('/me', { forfeitPayouts: true }).expect(204);

  test('leaves none of it in any table or stored file', async () => {
    const personalValues = [MARKERS[role], account.phone.slice(2)];
    const { photoUrl } = await readBody(account.get('/me'));
    const hits = await searchStoredData(server, personalValues);
    expect(hits.map(({ source }) => source.replace('public.', ''))).toEqual(
      expect.arrayContaining([...SOURCES_BEFORE_DELETION[role], 'file']),
    );

    await deleteAccount();

    expect(await searchStoredData(server, personalValues)).toEqual([]);
    expect((await fetch(photoUrl)).status).toBe(404);
  });

  test('leaves the audit balanced', async () => {
    await deleteAccount();

    expect(await auditLedger(server.context)).toEqual([]);
  });

  test(`leaves the ${otherRole}'s history readable, with their own messages and files`, async () => {
    await deleteAccount();

    expect(await listItems(otherParty, '/me/jobs')).toHaveLength(5);
    expect(await listItems(otherParty, '/me/chats')).toHaveLength(3);
    expect(await readJob(otherParty, job)).toMatchObject({
      [role]: { displayName: 'Deleted account', photoUrl: null },
      isContactClosed: true,
      payment: { amountCents: 8800 },
      review: { stars: 4 },
      documents: [{ uploaderId: otherParty.id }],
    });
    expect(await listItems(otherParty, `/jobs/${job.id}/messages`)).toMatchObject([
      { senderId: otherParty.id },
    ]);
  });
});
