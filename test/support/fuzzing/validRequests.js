import { randomUUID } from 'node:crypto';
import { createCaller, createClient, createNotary, generatePhone, readBody } from '../actors.js';
import { addCredential, createImage } from '../files.js';
import { JOB_REQUESTS } from './jobRequests.js';

async function requestCode(server, recipient) {
  await readBody(createCaller(server).post('/auth/codes', recipient));
  const [{ text }] = server.inbox.listMessages(recipient.phone ?? recipient.email);
  return { ...recipient, code: text.match(/\d{6}/)[0] };
}

const createNotaryId = async (server) => (await createNotary(server)).id;

const buildNotaryRequest = async (server) => ({ id: await createNotaryId(server) });

async function buildCredentialRequest(server) {
  const actor = await createNotary(server);
  return { actor, id: (await addCredential(actor)).id };
}

const REQUESTS = {
  ...JOB_REQUESTS,
  'get /jobs': () => ({ query: { lat: 30.27, lng: -97.74 } }),
  'get /notaries': () => ({ query: { lat: 30.27, lng: -97.74 } }),
  'get /notaries/:id': buildNotaryRequest,
  'get /notaries/:id/reviews': buildNotaryRequest,
  'post /geocode': () => ({ body: { address: '78704' } }),
  'post /geocode/reverse': () => ({ body: { lat: 30.27, lng: -97.74 } }),
  'get /price-guide': () => ({ query: { documentType: 'Deed', mode: 'mobile', zip: '78704' } }),
  'get /me/earnings.csv': () => ({ query: { year: 2027 } }),
  'post /me/credentials': () => ({ body: { kind: 'bond' } }),
  'get /me/credentials/:id/file': buildCredentialRequest,
  'delete /me/credentials/:id': buildCredentialRequest,
  'post /auth/codes': () => ({ body: { phone: generatePhone() } }),
  'post /auth/sign-up': async (server) => ({
    body: {
      ...(await requestCode(server, { phone: generatePhone() })),
      role: 'notary',
      displayName: 'Dana Whitlock',
      commissionState: 'TX',
      commissionNumber: '1234567',
      commissionExpiry: null,
      baseZip: '78701',
    },
  }),
  'post /auth/sign-in': async (server) => ({
    body: await requestCode(server, { phone: (await createClient(server)).phone }),
  }),
  'put /me/phone': async (server) => ({
    body: await requestCode(server, { phone: generatePhone() }),
  }),
  'put /me/email': async (server) => ({
    body: await requestCode(server, { email: `${randomUUID()}@example.com` }),
  }),
  'post /reports': async (server) => ({
    body: { targetType: 'profile', targetId: await createNotaryId(server), reason: 'spam' },
  }),
  'post /me/blocks': async (server) => ({ body: { userId: await createNotaryId(server) } }),
  'delete /me/blocks/:id': buildNotaryRequest,
};

/** Creates what `route` needs, and returns a request that it accepts. An unlisted route needs nothing. */
export async function createValidRequest(server, { method, path, access, isUpload }) {
  const request = await REQUESTS[`${method} ${path}`]?.(server);
  const createActor = access === 'client' ? createClient : createNotary;
  return {
    ...request,
    actor: request?.actor ?? (await createActor(server)),
    file: isUpload && { bytes: await createImage().png().toBuffer() },
  };
}
