import { API_ROUTES } from '@embossa/server/routes/index.js';
import { BAD_HEADERS, BAD_PATH_SEGMENTS } from '../../support/fuzzing/badValues.js';
import {
  applyMutation,
  createSampler,
  listMutations,
  SAMPLE_COUNT,
} from '../../support/fuzzing/mutations.js';
import { sendRawRequest, sendRouteRequest } from '../../support/fuzzing/rawRequests.js';
import { createValidRequest } from '../../support/fuzzing/validRequests.js';
import { setUpServer } from '../../support/serverSuite.js';

const TIMEOUT_MS = 30_000 * SAMPLE_COUNT;

const server = setUpServer({
  trustedProxyCount: 1,
  rateLimits: { codeSendsPerRecipient: { points: 1e6, duration: 60 } },
});

const isSuccess = ({ status }) => status < 300;

/** Throws unless the valid request succeeds, so that the mutations are known to reach the route. */
async function checkIfRepeatable(route, request) {
  const response = await sendRouteRequest(server, route, request);
  if (!isSuccess(response))
    throw new Error(
      `The request in validRequests.js returned ${response.status}: ${response.text}`,
    );
  return isSuccess(await sendRouteRequest(server, route, request));
}

async function listServerErrors(route, sample) {
  let request = await createValidRequest(server, route);
  const isRepeatable = await checkIfRepeatable(route, request);
  let isConsumed = !isRepeatable;
  const serverErrors = [];
  for (const mutation of listMutations(route, request, sample)) {
    if (isConsumed) request = await createValidRequest(server, route);
    const response = await sendRouteRequest(server, route, applyMutation(request, mutation));
    if (response.status >= 500) serverErrors.push({ mutation, response });
    isConsumed = !isRepeatable && isSuccess(response);
  }
  return serverErrors;
}

describe('generated bad input', () => {
  it.each(API_ROUTES)(
    'gives no server error at $method $path',
    async (route) => {
      expect(await listServerErrors(route, createSampler(API_ROUTES.indexOf(route)))).toEqual([]);
    },
    TIMEOUT_MS,
  );

  it.each(['/', '/api/', '/photos/', '/viewer/', '/viewer/pdfjs/', '/privacy/', '/health/'])(
    'gives no server error under %s',
    async (path) => {
      const requests = [
        ...[...BAD_PATH_SEGMENTS, 'x'.repeat(5000)].map((segment) => ({ path: path + segment })),
        ...BAD_HEADERS.map((headers) => ({ path, headers })),
      ];
      const serverErrors = [];
      for (const request of requests) {
        if ((await sendRawRequest(server, request)).status >= 500) serverErrors.push(request);
      }
      expect(serverErrors).toEqual([]);
    },
  );
});
