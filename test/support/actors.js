import { createSession } from '@embossa/server/services/accounts/sessions.js';
import { createAccount } from '@embossa/server/services/accounts/signIn.js';
import supertest from 'supertest';

const AREA_CODES = [737, 210, 214, 254, 281, 361, 409, 469, 713, 817];

let phoneCount = 0;

/** A fictional 555-01xx number that no recent call has returned. */
export function generatePhone() {
  phoneCount += 1;
  const areaCode = AREA_CODES[Math.floor(phoneCount / 100) % AREA_CODES.length];
  return `+1${areaCode}55501${String(phoneCount % 100).padStart(2, '0')}`;
}

/** An API caller. Paths are relative to /api, and each method returns a supertest request. */
export function createCaller({ url }, token) {
  const createMethod = (method) => (path, body) => {
    const request = supertest(url)[method](`/api${path}`);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, createMethod(method)]),
  );
}

async function createActor(server, details) {
  const { id, role, phone, displayName } = await createAccount(server.context, {
    phone: generatePhone(),
    ...details,
  });
  const token = await createSession(server.context, id);
  return { id, role, phone, displayName, token, server, ...createCaller(server, token) };
}

export const createClient = (server, details) =>
  createActor(server, { role: 'client', displayName: 'Maya Chen', ...details });

export const createNotary = (server, details) =>
  createActor(server, {
    role: 'notary',
    displayName: 'Dana Whitlock',
    commissionState: 'TX',
    commissionNumber: '1234567',
    commissionExpiry: '2099-06-30',
    baseZip: '78701',
    ...details,
  });

/** Returns the body of a 2xx response, and throws for any other so that a broken set-up is loud. */
export async function readBody(request) {
  const { ok, status, body } = await request;
  if (!ok)
    throw new Error(`${request.method} ${request.url} returned ${status}: ${JSON.stringify(body)}`);
  return body;
}
