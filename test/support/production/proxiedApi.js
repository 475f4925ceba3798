import { io } from 'socket.io-client';
import supertest from 'supertest';
import { generatePhone, readBody } from '../actors.js';

const REQUEST_TIMEOUT_MS = 30_000;

const SIGN_UP_DETAILS = {
  client: { displayName: 'Maya Chen' },
  notary: {
    displayName: 'Dana Whitlock',
    commissionState: 'TX',
    commissionNumber: '1234567',
    commissionExpiry: null,
    baseZip: '78701',
  },
};

export const SYSTEM_CLOCK = { now: () => new Date() };

let addressCount = 0;

/** What one TLS proxy adds. Each call names a new client address, to stay under the rate limits. */
function buildProxyHeaders() {
  addressCount += 1;
  const network = `${(addressCount >> 16).toString(16)}:${(addressCount & 0xffff).toString(16)}`;
  return { 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': `2001:db8:${network}::1` };
}

/** Calls the current members of `processes` as a round-robin proxy would. */
export function createProxiedApi({ smsGateway }, processes) {
  let requestCount = 0;

  function chooseUrl() {
    requestCount += 1;
    return processes[requestCount % processes.length].url;
  }

  const buildRequest = (method, path) =>
    supertest(chooseUrl())[method](path).set(buildProxyHeaders()).timeout(REQUEST_TIMEOUT_MS);

  function createCaller(token) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return {
      get: (path) => buildRequest('get', `/api${path}`).set(headers),
      post: (path, body) => buildRequest('post', `/api${path}`).set(headers).send(body),
      openSocket: (url = chooseUrl()) =>
        io(url, {
          auth: { token },
          extraHeaders: buildProxyHeaders(),
          transports: ['websocket'],
          reconnection: false,
          forceNew: true,
        }),
    };
  }

  const guest = createCaller();
  return {
    guest,
    buildRequest,
    async signUp(role) {
      const phone = generatePhone();
      await readBody(guest.post('/auth/codes', { phone }));
      const { query } = smsGateway.requests.findLast((request) => request.query.to === phone);
      const [code] = query.text.match(/\d{6}/);
      const { token, user } = await readBody(
        guest.post('/auth/sign-up', { ...SIGN_UP_DETAILS[role], role, phone, code }),
      );
      return { ...user, token, ...createCaller(token) };
    },
    sendSmsReceipt: (query) => buildRequest('get', new URL(query['dlr-url']).pathname).expect(200),
    /** Approves a page of the payment stand-in, whose URL is under PUBLIC_URL. */
    submitProviderPage: (url) =>
      buildRequest('post', new URL(url).pathname).type('form').send({ outcome: 'approve' }),
  };
}
