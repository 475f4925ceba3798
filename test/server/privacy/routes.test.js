import { API_ROUTES } from '@embossa/server/routes/index.js';
import { attachFile } from '../../support/files.js';
import { listLeaks, PRIVATE_TEXT } from '../../support/privateJob.js';
import { setUpServer } from '../../support/serverSuite.js';
import { INPUT_FACTORIES, RESOURCE_KEYS, SCENARIO_FACTORIES } from './routeScenarios.js';

const PARTY_NAMES = ['client', 'notary'];
const CALLER_NAMES = ['guest', 'otherClient', 'otherNotary', 'declinedNotary', ...PARTY_NAMES];

// Each row is the scenario, then the status for each caller in the order of CALLER_NAMES.
const ACCESS_TABLE = {
  'GET /jobs': ['open', 200, 200, 200, 200, 200, 200],
  'GET /notaries': ['accounts', 200, 200, 200, 200, 200, 200],
  'GET /notaries/:id': ['accounts', 200, 200, 200, 200, 200, 200],
  'GET /notaries/:id/reviews': ['accounts', 200, 200, 200, 200, 200, 200],
  'POST /geocode': ['accounts', 200, 200, 200, 200, 200, 200],
  'POST /geocode/reverse': ['accounts', 200, 200, 200, 200, 200, 200],
  'GET /price-guide': ['accounts', 200, 200, 200, 200, 200, 200],
  'GET /operator': ['accounts', 200, 200, 200, 200, 200, 200],

  'POST /jobs': ['accounts', 401, 201, 403, 403, 201, 403],
  'GET /jobs/:id': ['scheduled', 404, 404, 404, 200, 200, 200],
  'PATCH /jobs/:id': ['open', 401, 403, 403, 403, 200, 403],
  'GET /jobs/:id/calendar.ics': ['scheduled', 401, 404, 404, 404, 200, 200],
  'GET /me/jobs': ['scheduled', 401, 200, 200, 200, 200, 200],
  'GET /me/addresses': ['open', 401, 200, 403, 403, 200, 403],

  'POST /jobs/:id/offers': ['open', 401, 403, 201, 409, 403, 409],
  'POST /offers/:id/withdraw': ['open', 401, 403, 404, 404, 403, 200],
  'POST /offers/:id/accept': ['open', 401, 404, 403, 403, 200, 403],
  'POST /payments/:id/confirm': ['scheduled', 401, 404, 403, 403, 200, 403],

  'POST /jobs/:id/on-my-way': ['scheduled', 401, 403, 403, 403, 403, 200],
  'POST /jobs/:id/new-time': ['scheduled', 401, 403, 403, 403, 200, 200],
  'POST /jobs/:id/new-time/accept': ['proposed', 401, 403, 403, 403, 200, 409],
  'POST /jobs/:id/new-time/decline': ['proposed', 401, 403, 403, 403, 200, 200],
  'POST /jobs/:id/start': ['scheduled', 401, 403, 403, 403, 403, 200],
  'POST /jobs/:id/not-started': ['started', 401, 403, 403, 403, 200, 403],
  'POST /jobs/:id/complete': ['started', 401, 403, 403, 403, 403, 200],
  'POST /jobs/:id/cancel': ['scheduled', 401, 403, 403, 403, 200, 200],
  'POST /jobs/:id/no-show': ['scheduledPastAppointment', 401, 403, 403, 403, 200, 403],
  'POST /jobs/:id/incomplete': ['startedPastAppointment', 401, 403, 403, 403, 403, 200],
  'POST /jobs/:id/review': ['completed', 401, 403, 403, 403, 201, 403],
  'POST /jobs/:id/dispute': ['completed', 401, 403, 403, 403, 200, 403],

  'GET /me/counts': ['accounts', 401, 200, 200, 200, 200, 200],
  'GET /me/chats': ['scheduled', 401, 200, 200, 200, 200, 200],
  'GET /jobs/:id/messages': ['scheduled', 401, 404, 404, 404, 200, 200],
  'GET /me/notifications': ['scheduled', 401, 200, 200, 200, 200, 200],
  'POST /me/notifications/read': ['accounts', 401, 204, 204, 204, 204, 204],

  'POST /jobs/:id/documents': ['scheduled', 401, 403, 403, 403, 201, 201],
  'GET /documents/:id/file': ['scheduled', 401, 404, 404, 404, 200, 200],
  'DELETE /documents/:id': ['scheduled', 401, 404, 404, 404, 204, 403],
  'GET /me/credentials': ['credential', 401, 403, 200, 200, 403, 200],
  'POST /me/credentials': ['accounts', 401, 403, 201, 201, 403, 201],
  'GET /me/credentials/:id/file': ['credential', 401, 403, 404, 404, 403, 200],
  'DELETE /me/credentials/:id': ['credential', 401, 403, 404, 404, 403, 204],

  'GET /me/earnings': ['accounts', 401, 403, 200, 200, 403, 200],
  'GET /me/earnings.csv': ['completed', 401, 403, 200, 200, 403, 200],
  'GET /me/payouts': ['completed', 401, 403, 200, 200, 403, 200],
  'GET /me/payout-account': ['accounts', 401, 403, 200, 200, 403, 200],
  'POST /me/payout-account': ['accounts', 401, 403, 200, 200, 403, 200],

  'POST /auth/codes': ['accounts', 202, 202, 202, 202, 202, 202],
  'POST /auth/sign-up': ['accounts', 201, 201, 201, 201, 201, 201],
  'POST /auth/sign-in': ['accounts', 200, 200, 200, 200, 200, 200],
  'POST /auth/sign-out': ['accounts', 401, 204, 204, 204, 204, 204],
  'GET /me': ['accounts', 401, 200, 200, 200, 200, 200],
  'PATCH /me': ['accounts', 401, 200, 200, 200, 200, 200],
  'PUT /me/phone': ['accounts', 401, 200, 200, 200, 200, 200],
  'PUT /me/email': ['accounts', 401, 200, 200, 200, 200, 200],
  'DELETE /me/email': ['accounts', 401, 200, 200, 200, 200, 200],
  'PUT /me/photo': ['accounts', 401, 200, 200, 200, 200, 200],
  'DELETE /me/photo': ['accounts', 401, 200, 200, 200, 200, 200],
  'POST /me/deletion-request': ['accounts', 401, 200, 200, 200, 200, 200],
  'DELETE /me/deletion-request': ['accounts', 401, 200, 200, 200, 200, 200],
  'DELETE /me': ['accounts', 401, 204, 204, 204, 204, 204],

  'POST /reports': ['scheduled', 401, 404, 404, 404, 422, 201],
  'GET /me/blocks': ['accounts', 401, 200, 200, 200, 200, 200],
  'POST /me/blocks': ['accounts', 401, 204, 204, 204, 204, 422],
  'DELETE /me/blocks/:id': ['accounts', 401, 204, 204, 204, 204, 204],
};

const ROUTES_BY_NAME = Object.fromEntries(
  API_ROUTES.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

const server = setUpServer();

async function callRoute(routeName, caller, scenario) {
  const { method, path, isUpload } = ROUTES_BY_NAME[routeName];
  const input = await INPUT_FACTORIES[routeName]?.(scenario, server);
  const resolvedPath = path.replace(
    /(\w+)\/:id/,
    (match, segment) => `${segment}/${scenario[RESOURCE_KEYS[segment]].id}`,
  );
  const request = caller[method](resolvedPath).responseType('blob');
  if (isUpload) return attachFile(request, input);
  return method === 'get' ? request.query({ ...input }) : request.send(input);
}

function listHiddenValues(callerName, scenario) {
  const otherParties = PARTY_NAMES.filter((name) => name !== callerName);
  const phones = otherParties.map((name) => scenario[name].phone);
  return PARTY_NAMES.includes(callerName) ? phones : [...phones, ...Object.values(PRIVATE_TEXT)];
}

test('the access table lists every route', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(Object.keys(ROUTES_BY_NAME).sort());
});

test.each(Object.entries(ACCESS_TABLE))(
  '%s gives each caller only what is theirs',
  async (routeName, [scenarioName, ...statuses]) => {
    const results = [];
    let scenario;
    for (const callerName of CALLER_NAMES) {
      scenario ??= await SCENARIO_FACTORIES[scenarioName](server);
      const { ok, status, body } = await callRoute(routeName, scenario[callerName], scenario);
      const leaks = listLeaks(body.toString(), listHiddenValues(callerName, scenario));
      results.push({ callerName, status, leaks });
      // After a write, the next caller needs an unchanged job.
      if (ok && scenario.job && !routeName.startsWith('GET')) scenario = undefined;
    }

    expect(results).toEqual(
      CALLER_NAMES.map((callerName, index) => ({ callerName, status: statuses[index], leaks: [] })),
    );
  },
);
